import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'
import { CompanyListPane } from '@/components/management/CompanyListPane'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import CompanyScreen from './CompanyScreen'

type Props = { companyId?: string }

export default function CompaniesScreen({ companyId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()

  function openCompany(id: string): void {
    if (isWide) navigation.setParams({ companyId: id })
    else navigation.navigate('Company', { companyId: id })
  }

  return (
    <SplitView
      primary="list"
      list={<CompanyListPane selectedId={isWide ? companyId : undefined} onSelect={openCompany} />}
      detail={
        companyId ? (
          <CompanyScreen key={companyId} companyId={companyId} isPane />
        ) : (
          <EmptyState
            icon="briefcase-outline"
            title={t('management.companies.selectTitle')}
            body={t('management.companies.selectBody')}
          />
        )
      }
    />
  )
}
