import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { useCurrentUser } from '@/hooks/session'
import { useIsCompactLayout } from '@/hooks/theme'
import { useVisitLabels } from '@/hooks/visits/labels'
import { useOpenVisit } from '@/hooks/visits/visits'
import { getFirstName, joinDetails } from '@/lib/text'

import { VisitStatusBadge } from './VisitStatusBadge'

type Props = { visit: Visit; isPast: boolean; onPress: (visit: Visit) => void }

export function TenantVisitRow({ visit, isPast, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const inviteAgain = useOpenVisit('InviteVisitor')
  const labels = useVisitLabels(visit)
  const isHost = useCurrentUser().id === visit.hostId
  const hasBadge = !useIsCompactLayout() && !isPast
  const lines = [
    joinDetails(!hasBadge && labels.status, labels.statusTime),
    joinDetails(
      visit.visitorCompany,
      !isHost && t('visits.list.forHost', { name: getFirstName(visit.hostName) })
    )
  ]
  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<Avatar name={labels.name} size={44} />}
          title={labels.name}
          subtitle={lines.filter(Boolean).join('\n')}
          trailing={hasBadge && <VisitStatusBadge visit={visit} />}
          onPress={() => onPress(visit)}
        />
      </View>
      {isPast && !visit.erasedAt && (
        <IconButton
          icon="repeat"
          color="brass"
          label={t('visits.invite.againNamed', { name: labels.name })}
          onPress={() => inviteAgain(visit)}
        />
      )}
    </View>
  )
}
