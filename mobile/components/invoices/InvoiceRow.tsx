import type { Invoice } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { SelectableRow } from '@/components/common/SelectableRow'
import { Text } from '@/components/common/Text'
import { useIsCompactLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { formatShortDate } from '@/lib/invoiceText'
import { joinDetails, preventWrapping } from '@/lib/text'

import { InvoiceStatusBadge } from './InvoiceStatusBadge'

type Props = { invoice: Invoice; title: string; isSelected: boolean; onPress: () => void }

export function InvoiceRow({ invoice, title, isSelected, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const hasIcon = !useIsCompactLayout()
  const isDraft = invoice.status === 'draft'
  const dueText = t(invoice.isOverdue ? 'invoices.wasDue' : 'invoices.due', {
    date: formatShortDate(formatter, invoice.dueDate)
  })
  return (
    <SelectableRow isSelected={isSelected}>
      <ListRow
        icon={hasIcon ? 'document-text-outline' : undefined}
        title={title}
        subtitle={isDraft ? undefined : joinDetails(invoice.number, preventWrapping(dueText))}
        onPress={onPress}
        trailing={
          <View className="items-end gap-1">
            <Text variant="strong">{formatter.formatMoney(invoice.amountCents)}</Text>
            {!isDraft && <InvoiceStatusBadge status={invoice.status} />}
          </View>
        }
      />
    </SelectableRow>
  )
}
