import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { useCurrentUser } from '@/hooks/session'
import { useVisitLabels } from '@/hooks/visits/labels'
import { joinDetails } from '@/lib/text'

import { VisitStatusBadge } from './VisitStatusBadge'

type Props = {
  visit: Visit
  onPress: (visit: Visit) => void
  /** For a list that has no day headings. */
  showsDate?: boolean
  hasAvatar?: boolean
  /** A control beside the row. It replaces the chevron. */
  action?: ReactNode
}

export function VisitRow({
  visit,
  onPress,
  showsDate,
  hasAvatar = true,
  action
}: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const labels = useVisitLabels(visit)
  const origin = joinDetails(visit.visitorCompany, visit.plate)
  return (
    <View className="flex-row items-center gap-3">
      <Pressable
        role="button"
        onPress={() => onPress(visit)}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60">
        {hasAvatar && <Avatar name={labels.name} size={44} />}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {labels.name}
          </Text>
          {origin ? (
            <Text variant="small" color="muted" numberOfLines={1}>
              {origin}
            </Text>
          ) : null}
          {visit.hostId !== user.id && (
            <Text variant="small" color="muted" numberOfLines={1}>
              {joinDetails(
                t('visits.list.forHost', { name: visit.hostName }),
                user.role === 'staff' && visit.companyName
              )}
            </Text>
          )}
          <View className="mt-1.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <VisitStatusBadge visit={visit} />
            <Text variant="label">{showsDate ? labels.schedule : labels.time}</Text>
          </View>
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="muted" />}
      </Pressable>
      {action}
    </View>
  )
}
