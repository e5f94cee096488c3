import type { ReactNode } from 'react'

import { SplitView } from '@/components/common/SplitView'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import { InvoicePane } from './InvoicePane'

export type InvoiceSelection = { selectedId: string | undefined; onSelect: (id: string) => void }

type Props = {
  /** The invoice in the screen's address. */
  invoiceId: string | undefined
  /** Shown beside the list in a wide window while the address names no invoice. */
  defaultId: string | undefined
  renderList: (selection: InvoiceSelection) => ReactNode
}

export function InvoiceSplitView({ invoiceId, defaultId, renderList }: Props): ReactNode {
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const selectedId = invoiceId ?? (isWide ? defaultId : undefined)

  function selectInvoice(id: string): void {
    if (isWide) navigation.setParams({ invoiceId: id })
    else navigation.navigate('Invoice', { invoiceId: id })
  }

  return (
    <SplitView
      primary={invoiceId ? 'detail' : 'list'}
      list={renderList({ selectedId, onSelect: selectInvoice })}
      detail={selectedId && <InvoicePane key={selectedId} invoiceId={selectedId} />}
    />
  )
}
