import { getMonth } from '@oriel/contract/invoices/rules'
import { monthSchema } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'

import { DraftListPane } from '@/components/invoices/DraftListPane'
import { InvoiceSplitView } from '@/components/invoices/InvoiceSplitView'
import { useInitialValue } from '@/hooks/initialValue'
import { useInvoiceDrafts } from '@/hooks/invoiceBilling'
import { useFormatter } from '@/hooks/tower'

type Props = { month?: string; invoiceId?: string }

export default function BillingRunScreen({ month: monthParam, invoiceId }: Props): ReactNode {
  const { today } = useFormatter()
  const query = useInvoiceDrafts()
  // Issuing a month's drafts must not put another month's under the same button.
  const defaultMonth = useInitialValue(query.data && getMonth(query.data[0]?.periodStart ?? today))
  const month = monthSchema.safeParse(monthParam).data ?? defaultMonth ?? getMonth(today)
  const drafts = query.data?.filter(({ periodStart }) => getMonth(periodStart) === month)
  return (
    <InvoiceSplitView
      invoiceId={drafts?.find(({ id }) => id === invoiceId)?.id}
      defaultId={drafts?.[0]?.id}
      renderList={(selection) => (
        <DraftListPane {...selection} month={month} query={{ ...query, data: drafts }} />
      )}
    />
  )
}
