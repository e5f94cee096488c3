import { useTranslation } from 'react-i18next'
import { formatRoomSummary } from '@/lib/rooms/formatting'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import type { RoomDay } from '@/hooks/rooms/schedule'

import { AvailabilityBadge } from './AvailabilityBadge'
import { AvailabilityStrip } from './AvailabilityStrip'
import { RoomFacts } from './RoomFacts'
import { RoomThumbnail } from './RoomThumbnail'

type Props = RoomDay & { onPress?: () => void; children?: ReactNode }

export function RoomCard({ room, slots, onPress, children }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Card onPress={onPress} className="grow gap-3">
      <View className="flex-row items-center gap-3.5">
        <RoomThumbnail room={room} size={68} />
        <View className="flex-1">
          <Text variant="bar" numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="small" color="muted" className="pb-1">
            {formatRoomSummary(t, room)}
          </Text>
          <AvailabilityBadge slots={slots} />
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <View className={children ? '' : 'grow'}>
        <RoomFacts room={room} isEquipmentOnly />
      </View>
      <AvailabilityStrip slots={slots} />
      {children}
    </Card>
  )
}
