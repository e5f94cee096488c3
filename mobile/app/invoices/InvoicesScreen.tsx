import type { InvoiceView } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { InvoiceList } from '@/components/invoices/InvoiceList'
import { InvoiceListHeader } from '@/components/invoices/InvoiceListHeader'
import { InvoiceSplitView } from '@/components/invoices/InvoiceSplitView'
import { useInvoiceExport, useInvoices } from '@/hooks/invoices'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useAccessRole } from '@/hooks/session'

type Props = { invoiceId?: string }

export default function InvoicesScreen({ invoiceId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isManagement = useAccessRole() === 'management'
  const [view, setView] = useState<InvoiceView>('all')
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText) || undefined
  const invoices = useInvoices({ view, search })
  const exportCsv = useInvoiceExport({ view, search })
  const isSearching = search !== undefined
  // Set once, so that a change in the list does not replace the invoice that is being paid.
  const [defaultId, setDefaultId] = useState<string>()
  if (!defaultId && invoices.data?.[0]) setDefaultId(invoices.data[0].id)

  const actions = (
    <>
      <IconButton icon="download-outline" label={t('invoices.list.export')} onPress={exportCsv} />
      {isManagement && (
        <IconButton
          icon="add"
          isFilled
          label={t('invoices.external.title')}
          onPress={() => navigation.navigate('ExternalInvoice')}
        />
      )}
    </>
  )
  const toolbar = isManagement && (
    <SearchField label={t('invoices.list.search')} value={searchText} onChange={setSearchText} />
  )

  return (
    <InvoiceSplitView
      invoiceId={invoiceId}
      defaultId={defaultId}
      renderList={(selection) => (
        <Screen
          title={t(isManagement ? 'invoices.billing.title' : 'invoices.title')}
          query={invoices}
          actions={actions}
          toolbar={toolbar}
          scrolls={false}>
          <InvoiceList
            {...selection}
            query={invoices}
            isFiltered={view !== 'all' || isSearching}
            header={
              <InvoiceListHeader view={view} onChangeView={setView} isSearching={isSearching} />
            }
          />
        </Screen>
      )}
    />
  )
}
