import type { InvoiceView } from '@oriel/contract/invoices/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { InvoiceList } from '@/components/invoices/InvoiceList'
import { InvoiceListHeader } from '@/components/invoices/InvoiceListHeader'
import { InvoiceSplitView } from '@/components/invoices/InvoiceSplitView'
import { useInitialValue } from '@/hooks/initialValue'
import { useInvoiceExport, useInvoices } from '@/hooks/invoices'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useAccessRole } from '@/hooks/session'

type Props = { invoiceId?: string; companyId?: string }

export default function InvoicesScreen({ invoiceId, companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isManagement = useAccessRole() === 'management'
  const [view, setView] = useState<InvoiceView>('all')
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText) || undefined
  const invoices = useInvoices({ view, search, companyId })
  const exportCsv = useInvoiceExport({ view, search, companyId })
  const isTowerWide = isManagement && !companyId
  // A change in the list must not replace the invoice that is being paid.
  const defaultId = useInitialValue(invoices.data?.[0]?.id)

  const actions = (
    <>
      <IconButton icon="download-outline" label={t('invoices.list.export')} onPress={exportCsv} />
      {isTowerWide && (
        <IconButton
          icon="add"
          isFilled
          label={t('invoices.external.title')}
          onPress={() => navigation.navigate('ExternalInvoice')}
        />
      )}
    </>
  )
  const toolbar = isTowerWide && (
    <SearchField label={t('invoices.list.search')} value={searchText} onChange={setSearchText} />
  )

  return (
    <InvoiceSplitView
      invoiceId={invoiceId}
      defaultId={defaultId}
      renderList={(selection) => (
        <Screen
          title={t(isTowerWide ? 'invoices.billing.title' : 'invoices.title')}
          subtitle={companyId && invoices.data?.[0]?.companyName}
          query={invoices}
          actions={actions}
          toolbar={toolbar}
          scrolls={false}>
          <InvoiceList
            {...selection}
            query={invoices}
            filter={search ? 'search' : view}
            header={
              <InvoiceListHeader
                view={view}
                onChangeView={setView}
                showsSummary={!search && !companyId}
              />
            }
          />
        </Screen>
      )}
    />
  )
}
