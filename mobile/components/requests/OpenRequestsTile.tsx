import type { Desk } from '@oriel/contract/roles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatTile } from '@/components/common/StatTile'
import { useAppNavigation } from '@/hooks/navigation'
import { useQueueFilter } from '@/hooks/requests/queue'
import { useOpenRequestCounts } from '@/hooks/requests/requests'
import { useCurrentUser } from '@/hooks/session'

function DeskTile({ staffDesk }: { staffDesk: Desk }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [, setQueueFilter] = useQueueFilter()
  // No request type goes to Management, which oversees the other desks.
  const desk = staffDesk === 'management' ? undefined : staffDesk
  const count = useOpenRequestCounts({ desk }).data?.open

  function openQueue(): void {
    setQueueFilter({ view: 'open', desk })
    navigation.navigate('Tabs', { screen: 'Queue' })
  }

  return (
    <StatTile
      value={count}
      label={t('requests.tile.open', { count: count ?? 0 })}
      onPress={openQueue}
    />
  )
}

function TenantTile({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const counts = useOpenRequestCounts({ createdBy: userId }).data

  function getDetail(): string {
    if (!counts?.open) return t('requests.tile.seeHistory')
    if (counts.inProgress === 0) return t('requests.tile.notStarted')
    return t('requests.tile.inProgress', { value: counts.inProgress })
  }

  return (
    <StatTile
      value={counts?.open}
      label={t('requests.tile.open', { count: counts?.open ?? 0 })}
      detail={getDetail()}
      onPress={() => navigation.navigate('RequestHistory', counts?.open ? { status: 'open' } : {})}
    />
  )
}

export function OpenRequestsTile(): ReactNode {
  const { id, staffDesk } = useCurrentUser()
  return staffDesk ? <DeskTile staffDesk={staffDesk} /> : <TenantTile userId={id} />
}
