import type { ReactNode } from 'react'

import { SplitView } from '@/components/common/SplitView'
import { BillingAccountListPane } from '@/components/invoices/BillingAccountListPane'
import { useInitialValue } from '@/hooks/initialValue'
import { useBillingAccounts } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import CompanyChargesScreen from './CompanyChargesScreen'

type Props = { companyId?: string }

export default function BillingAccountsScreen({ companyId }: Props): ReactNode {
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()
  const defaultId = useInitialValue(useBillingAccounts().data?.[0]?.id)
  const selectedId = isWide ? (companyId ?? defaultId) : undefined

  function openCharges(id: string): void {
    if (isWide) navigation.setParams({ companyId: id })
    else navigation.navigate('CompanyCharges', { companyId: id })
  }

  return (
    <SplitView
      primary="list"
      list={<BillingAccountListPane selectedId={selectedId} onSelect={openCharges} />}
      detail={selectedId && <CompanyChargesScreen key={selectedId} companyId={selectedId} isPane />}
    />
  )
}
