import type { CompanyDetail } from '@oriel/contract/management/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { UserRow } from '@/components/team/UserRow'
import { useAppNavigation } from '@/hooks/navigation'
import { useUsers } from '@/hooks/team'

type Props = { company: CompanyDetail }

export function CompanyPeopleSection({ company }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { id: companyId, peopleCount } = company
  return (
    <Section
      title={t('team.people.title')}
      action={{
        label: t('team.add.tenant'),
        onPress: () => navigation.navigate('AddPerson', { companyId })
      }}>
      {company.adminUserIds.length === 0 && (
        <Callout text={t('management.companies.noAdminNote')} />
      )}
      <QueryView
        query={useUsers({ companyId, role: 'admin' })}
        skeleton={<Skeleton rowCount={2} />}>
        {(admins) => (
          <RowGroup>
            {admins.map((admin) => (
              <UserRow
                key={admin.id}
                user={admin}
                onPress={() => navigation.push('Person', { userId: admin.id })}
              />
            ))}
            {peopleCount > admins.length && (
              <ListRow
                icon="people-outline"
                title={t('common.seeAll')}
                subtitle={t('management.companies.peopleCount', { count: peopleCount })}
                onPress={() => navigation.push('People', { companyId })}
              />
            )}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  )
}
