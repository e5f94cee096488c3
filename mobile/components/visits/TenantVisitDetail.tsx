import { getPassState } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { Columns } from '@/components/common/Columns'
import { IconButton } from '@/components/common/IconButton'
import type { QueryState } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'
import { useRequestPushPermissionOnce } from '@/hooks/notificationPermission'
import { useNow } from '@/hooks/runtime'
import { useTower } from '@/hooks/tower'
import { useVisitStatus } from '@/hooks/visits/labels'

import { CancelVisitButton } from './CancelVisitButton'
import { GroupPassChips } from './GroupPassChips'
import { PassActionButton } from './PassActionButton'
import { PassCard } from './PassCard'
import { PassCode } from './PassCode'
import { VisitTimeline } from './VisitTimeline'

type Props = { visit: Visit; query: QueryState; sharesOnOpen: boolean }

export function TenantVisitDetail({ visit, query, sharesOnOpen }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openDeskChat = useOpenDeskChat()
  const isExpected = useVisitStatus(visit) === 'expected'
  const isLate = getPassState(visit, useNow(), useTower().timeZone) === 'late'
  const { id, groupId, erasedAt } = visit

  // Offers the arrival alert when the user leaves, because on entry the share sheet is open.
  const requestPushPermission = useRequestPushPermissionOnce()
  useEffect(
    () => (isExpected ? navigation.addListener('beforeRemove', requestPushPermission) : undefined),
    [navigation, isExpected, requestPushPermission]
  )

  return (
    <Screen
      title={t('visits.pass.title')}
      width="wide"
      query={query}
      actions={
        <IconButton
          icon="chatbubbles-outline"
          label={t('visits.pass.askReception')}
          onPress={() => openDeskChat('reception', { type: 'visit', id })}
        />
      }
      toolbar={groupId && !erasedAt && <GroupPassChips groupId={groupId} selectedId={id} />}
      footer={!erasedAt && <PassActionButton visit={visit} sharesOnOpen={sharesOnOpen} />}>
      {isLate && <Callout icon="time-outline" text={t('visits.pass.late')} />}
      <Columns
        first={
          <>
            <PassCard visit={visit}>
              <PassCode visit={visit} />
            </PassCard>
            {isExpected && <CancelVisitButton visit={visit} />}
          </>
        }
        second={
          <>
            <VisitTimeline visit={visit} />
            <TowerTimeNote />
          </>
        }
      />
    </Screen>
  )
}
