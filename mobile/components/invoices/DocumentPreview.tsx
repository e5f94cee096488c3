import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { useAppNavigation } from '@/hooks/navigation'

import { InvoicePdf } from './InvoicePdf'

type Props = { invoice: InvoiceDetail }

const A4_ASPECT_RATIO = 210 / 297

export function DocumentPreview({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <View
      className="w-full overflow-hidden rounded-2xl border border-line"
      style={{ aspectRatio: A4_ASPECT_RATIO }}>
      <InvoicePdf
        invoice={invoice}
        kind="invoice"
        overlay={
          <Pressable
            role="button"
            aria-label={t('invoices.pdf.open')}
            onPress={() => navigation.navigate('InvoiceDocument', { invoiceId: invoice.id })}
            className="absolute inset-0 items-end p-3 active:opacity-60">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-hero">
              <Icon name="expand-outline" size={18} color="on-hero" />
            </View>
          </Pressable>
        }
      />
    </View>
  )
}
