import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { useVisitLabels } from '@/hooks/visits/labels'
import { joinDetails } from '@/lib/text'

import { getPresenceAction, PresenceButton } from './PresenceButton'
import { VisitStatusBadge } from './VisitStatusBadge'

type Props = { visit: Visit; onPress: (visit: Visit) => void }

export function ReceptionRow({ visit, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const labels = useVisitLabels(visit)
  const action = getPresenceAction(visit, formatter.today)
  const origin = joinDetails(visit.visitorCompany, visit.plate)
  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={() => onPress(visit)}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {labels.name}
          </Text>
          {origin ? (
            <Text variant="small" color="muted" numberOfLines={1}>
              {origin}
            </Text>
          ) : null}
          <Text variant="small" color="muted" numberOfLines={1}>
            {joinDetails(t('visits.list.forHost', { name: visit.hostName }), visit.companyName)}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <VisitStatusBadge visit={visit} />
            <Text variant="label">
              {visit.date !== formatter.today && `${formatter.formatDay(visit.date)}, `}
              {labels.statusTime}
            </Text>
          </View>
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="muted" />}
      </Pressable>
      {action && <PresenceButton visit={visit} action={action} variant="secondary" isCompact />}
    </View>
  )
}
