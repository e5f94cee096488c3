import type { Invoice, InvoiceView } from '@oriel/contract/invoices/schemas'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { InsetDivider } from '@/components/common/InsetDivider'
import { QueryView } from '@/components/common/QueryView'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import type { useInvoices } from '@/hooks/invoices'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { formatMonth } from '@/lib/invoiceText'

import { InvoiceRow } from './InvoiceRow'
import type { InvoiceSelection } from './InvoiceSplitView'

type Props = InvoiceSelection & {
  query: ReturnType<typeof useInvoices>
  header: ReactElement
  /** Chooses the text of the empty state. */
  filter: InvoiceView | 'search'
}

/** An admin's rows are months, grouped by year. Management's are companies, grouped by month. */
export function InvoiceList({ query, header, filter, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isManagement = useAccessRole() === 'management'
  const invoices = query.data ?? []

  function getGroupTitle({ periodStart }: Invoice): string {
    return isManagement ? formatMonth(formatter, periodStart) : periodStart.slice(0, 4)
  }

  function renderInvoice(invoice: Invoice, index: number): ReactElement {
    const previous = invoices[index - 1]
    const monthName = formatter.formatDateParts(invoice.periodStart, { month: 'long' })
    return (
      <>
        {previous && getGroupTitle(previous) === getGroupTitle(invoice) ? (
          <InsetDivider />
        ) : (
          <Text role="heading" aria-level={2} variant="section" className="px-5 pb-1 pt-3">
            {getGroupTitle(invoice)}
          </Text>
        )}
        <InvoiceRow
          invoice={invoice}
          title={isManagement ? invoice.companyName : monthName}
          isSelected={invoice.id === selectedId}
          onPress={() => onSelect(invoice.id)}
        />
      </>
    )
  }

  return (
    <VirtualList
      // The header holds the filters, so it stays while the rows load or fail.
      query={{ ...query, data: invoices }}
      header={header}
      separator={null}
      isPadded={false}
      renderItem={renderInvoice}
      empty={
        <View className="px-5 pt-3">
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="document-text-outline"
                title={t(`invoices.list.empty.${filter}.title`)}
                body={t(`invoices.list.empty.${filter}.body`)}
              />
            )}
          </QueryView>
        </View>
      }
    />
  )
}
