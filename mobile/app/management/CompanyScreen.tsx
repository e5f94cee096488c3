import type { CompanyDetail } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { CompanyAccessSection } from '@/components/management/CompanyAccessSection'
import { CompanyBillingLinks } from '@/components/management/CompanyBillingLinks'
import { CompanyDetailsSection } from '@/components/management/CompanyDetailsSection'
import { CompanyHero } from '@/components/management/CompanyHero'
import { CompanyParkingSection } from '@/components/management/CompanyParkingSection'
import { CompanyPeopleSection } from '@/components/management/CompanyPeopleSection'
import { CompanyUnitsSection } from '@/components/management/CompanyUnitsSection'
import { useCompany } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'

type Props = { companyId: string; isPane?: boolean }
type ContentProps = { company: CompanyDetail }

function CurrentCompany({ company }: ContentProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const companyId = company.id
  return (
    <>
      <CompanyHero company={company} />
      <CompanyUnitsSection companyId={companyId} />
      <CompanyPeopleSection company={company} />
      <CompanyBillingLinks companyId={companyId} />
      <CompanyParkingSection companyId={companyId} />
      <CompanyAccessSection company={company} />
      <CompanyDetailsSection company={company} />
      <Button
        label={t('management.moveOut.title')}
        variant="destructiveLink"
        icon="exit-outline"
        onPress={() => navigation.navigate('MoveOut', { companyId })}
      />
    </>
  )
}

function FormerCompany({ company, archivedAt }: ContentProps & { archivedAt: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const date = formatter.formatFullDate(formatter.getDate(archivedAt))
  return (
    <>
      <Text variant="heading">{company.name}</Text>
      <Callout
        tone="neutral"
        icon="archive-outline"
        text={t('management.companies.movedOutNote', { date })}
      />
      <ListRow
        icon="people-outline"
        title={t('management.companies.formerPeople')}
        onPress={() => navigation.push('People', { companyId: company.id, group: 'former' })}
      />
      <CompanyBillingLinks companyId={company.id} />
      <CompanyDetailsSection company={company} />
    </>
  )
}

export default function CompanyScreen({ companyId, isPane }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useCompany(companyId)
  return (
    <Screen variant={isPane ? 'pane' : 'bar'} title={t('management.company')} query={query}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(company) =>
          company.archivedAt ? (
            <FormerCompany company={company} archivedAt={company.archivedAt} />
          ) : (
            <CurrentCompany company={company} />
          )
        }
      </QueryView>
    </Screen>
  )
}
