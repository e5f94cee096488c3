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
  return (
    <Card onPress={onPress} className="grow gap-3">
      <View className="flex-row items-center gap-3.5">
        <RoomThumbnail room={room} size={64} />
        <View className="flex-1 gap-1.5">
          <Text variant="bar" numberOfLines={2}>
            {room.name}
          </Text>
          <AvailabilityBadge slots={slots} />
        </View>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </View>
      <View className={children ? '' : 'grow'}>
        <RoomFacts room={room} />
      </View>
      <AvailabilityStrip slots={slots} />
      {children}
    </Card>
  )
}
