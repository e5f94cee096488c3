import type { Invoice } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { Text } from '@/components/common/Text'
import { SMALL_PHONE_WIDTH } from '@/constants/invoices'
import { useFormatter } from '@/hooks/tower'
import { formatShortDate } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'

import { InvoiceStatusBadge } from './InvoiceStatusBadge'

type Props = { invoice: Invoice; title: string; isSelected: boolean; onPress: () => void }

export function InvoiceRow({ invoice, title, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const hasIcon = useWindowDimensions().width >= SMALL_PHONE_WIDTH
  const isDraft = invoice.status === 'draft'
  const dueText = t(invoice.isOverdue ? 'invoices.wasDue' : 'invoices.due', {
    date: formatShortDate(formatter, invoice.dueDate)
  })
  return (
    <View className={`mx-2.5 rounded-2xl px-2.5 ${isSelected ? 'bg-soft' : ''}`}>
      <ListRow
        icon={hasIcon ? 'document-text-outline' : undefined}
        title={title}
        subtitle={
          isDraft ? undefined : joinDetails(invoice.number, dueText.replace(/ /g, '\u00a0'))
        }
        onPress={onPress}
        trailing={
          <View className="items-end gap-1">
            <Text variant="strong">{formatter.formatMoney(invoice.amountCents)}</Text>
            {!isDraft && <InvoiceStatusBadge status={invoice.status} />}
          </View>
        }
      />
    </View>
  )
}
