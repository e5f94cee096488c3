import type { DocumentKind } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { DocumentActions } from '@/components/invoices/DocumentActions'
import { InvoicePdf } from '@/components/invoices/InvoicePdf'
import { useInvoice } from '@/hooks/invoices'
import { useBottomInset } from '@/hooks/navigation'
import { getInvoiceTitle } from '@/lib/invoiceText'

type Props = { invoiceId: string; kind?: DocumentKind }

export default function InvoiceDocumentScreen({ invoiceId, kind = 'invoice' }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useInvoice(invoiceId)
  const paddingBottom = useBottomInset()
  const isCreditNote = kind === 'credit_note'
  return (
    <ScreenLoader query={query} title={t('invoices.invoice')}>
      {(invoice) => (
        <Screen
          title={isCreditNote ? t('invoices.creditNote') : getInvoiceTitle(t, invoice)}
          subtitle={isCreditNote ? invoice.creditNote?.number : undefined}
          actions={<DocumentActions invoice={invoice} kind={kind} />}
          query={query}
          scrolls={false}>
          <View className="flex-1" style={{ paddingBottom }}>
            <InvoicePdf invoice={invoice} kind={kind} />
          </View>
        </Screen>
      )}
    </ScreenLoader>
  )
}
