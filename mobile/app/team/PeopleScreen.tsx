import { USER_GROUPS, type UserGroup } from '@oriel/contract/team/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { SplitView } from '@/components/common/SplitView'
import { PeopleListPane } from '@/components/team/PeopleListPane'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import PersonScreen from './PersonScreen'

type Props = { userId?: string; companyId?: string; group?: UserGroup }

/** A tenant admin's team, or the staff's look-up of everyone. */
export default function PeopleScreen({ userId, companyId, group }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isWide = useIsWideLayout()

  function openPerson(id: string): void {
    if (isWide) navigation.setParams({ userId: id })
    else navigation.push('Person', { userId: id })
  }

  return (
    <SplitView
      primary="list"
      list={
        <PeopleListPane
          group={USER_GROUPS.find((name) => name === group) ?? 'tenants'}
          companyId={companyId}
          selectedId={isWide ? userId : undefined}
          onSelect={openPerson}
        />
      }
      detail={
        userId ? (
          <PersonScreen key={userId} userId={userId} isPane />
        ) : (
          <EmptyState
            icon="person-outline"
            title={t('team.people.selectTitle')}
            body={t('team.people.selectBody')}
          />
        )
      }
    />
  )
}
