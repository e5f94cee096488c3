import type { Room } from '@oriel/contract/rooms/schemas'
import type { Period } from '@oriel/contract/rooms/slots'
import { getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { formatTimeRange } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

import { RoomDrawing } from './RoomDrawing'

type Props = {
  period: Period
  location: string
  /** Undefined while the rooms load, and for an archived room. */
  room?: Room
  badge?: ReactNode
}

export function BookingHero({ period, location, room, badge }: Props): ReactNode {
  const formatter = useFormatter()
  return (
    <Card variant="hero" className="flex-row items-center justify-between gap-2">
      <View className="shrink gap-0.5">
        <Text variant="small" color="on-hero-muted">
          {location}
        </Text>
        <Text variant="title" color="on-hero" maxFontSizeMultiplier={1.4}>
          {formatTimeRange(formatter, period)}
        </Text>
        <Text color="on-hero-muted">
          {joinDetails(
            formatter.formatDay(formatter.getDate(period.start)),
            formatter.formatDuration(getMinutesBetween(period.start, period.end))
          )}
        </Text>
        {badge && <View className="pt-4">{badge}</View>}
      </View>
      {room && (
        <View className="-my-3 -mr-2 aspect-square max-w-[124px] flex-1">
          <RoomDrawing room={room} />
        </View>
      )}
    </Card>
  )
}
