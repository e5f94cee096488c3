import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { ScreenScrollView } from '@/components/common/ScreenScrollView'
import { Text } from '@/components/common/Text'
import { useAppNavigation } from '@/hooks/navigation'
import type { RoomDay } from '@/hooks/rooms/schedule'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { formatTimeRange, getBookingTitle } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

import { AllRoomsTimeline } from './AllRoomsTimeline'
import { ClosureRow } from './ClosureRow'
import { RoomCard } from './RoomCard'
import { RoomCardGrid } from './RoomCardGrid'

type Props = { date: string; roomDays: RoomDay[] }

const MIN_COLUMN_WIDTH = 110

function RoomAgenda({ room, slots }: RoomDay): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const blocks = [...new Set(slots.flatMap(({ block }) => block ?? []))]
  if (blocks.length === 0) {
    return (
      <Text variant="small" color="muted">
        {t('rooms.schedule.noBookings')}
      </Text>
    )
  }
  return (
    <RowGroup>
      {blocks.map(({ booking, reason = '', ...period }, index) =>
        booking ? (
          <ListRow
            key={booking.id}
            title={getBookingTitle(t, booking)}
            subtitle={joinDetails(formatTimeRange(formatter, period), booking.companyName)}
            onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
          />
        ) : (
          <ClosureRow key={index} closure={{ ...period, reason, roomName: room.name }} />
        )
      )}
    </RowGroup>
  )
}

/** A timeline with a column per room where that fits, and otherwise a card per room. */
export function AllRoomsDay({ date, roomDays }: Props): ReactNode {
  const [width, setWidth] = useState(Infinity)
  const fitsTimeline = useIsWideLayout() && width / roomDays.length >= MIN_COLUMN_WIDTH
  const hasOpenRoom = roomDays.some(({ slots }) => slots.length > 0)
  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {fitsTimeline && hasOpenRoom ? (
        <AllRoomsTimeline date={date} roomDays={roomDays} />
      ) : (
        <ScreenScrollView>
          <View className="px-5 pt-2">
            <RoomCardGrid
              roomDays={roomDays}
              renderCard={(roomDay) => (
                <RoomCard {...roomDay}>
                  <RoomAgenda {...roomDay} />
                </RoomCard>
              )}
            />
          </View>
        </ScreenScrollView>
      )}
    </View>
  )
}
