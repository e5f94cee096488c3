import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { QueryView } from '@/components/common/QueryView'
import { ScreenScrollView } from '@/components/common/ScreenScrollView'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useAppNavigation } from '@/hooks/navigation'
import { useRooms } from '@/hooks/rooms/rooms'
import { type RoomDay, useRoomDays } from '@/hooks/rooms/schedule'

import { AvailabilityLegend } from './AvailabilityStrip'
import { BookingDraftCard } from './BookingDraftCard'
import { type DatePickerProps, DayStrip } from './DayStrip'
import { NoRoomsState } from './NoRoomsState'
import { QuotaMeter } from './QuotaMeter'
import { RoomCard } from './RoomCard'
import { RoomCardGrid } from './RoomCardGrid'
import { EMPTY_ROOM_FILTER, matchesRoomFilter, RoomFilters } from './RoomFilters'

type Props = { datePicker: DatePickerProps }

export function RoomsPane({ datePicker }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const date = datePicker.value
  const rooms = useRooms().data
  const query = useRoomDays(date)
  const [filter, setFilter] = useState(EMPTY_ROOM_FILTER)
  if (rooms?.length === 0) return <NoRoomsState />

  function renderMatches(roomDays: RoomDay[]): ReactNode {
    const matches = roomDays.filter(({ room }) => matchesRoomFilter(room, filter))
    if (matches.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('rooms.browse.noMatchTitle')}
          body={t('rooms.browse.noMatchBody')}
          action={{
            label: t('rooms.browse.clearFilters'),
            onPress: () => setFilter(EMPTY_ROOM_FILTER)
          }}
        />
      )
    }
    return (
      <>
        <RoomCardGrid
          roomDays={matches}
          renderCard={(roomDay) => (
            <RoomCard
              {...roomDay}
              onPress={() => navigation.navigate('Room', { roomId: roomDay.room.id, date })}
            />
          )}
        />
        <AvailabilityLegend />
      </>
    )
  }

  return (
    <ScreenScrollView>
      <View className="grow gap-4 px-5 pt-1">
        <BookingDraftCard />
        <View className="gap-2">
          <DayStrip {...datePicker} />
          {rooms && <RoomFilters rooms={rooms} value={filter} onChange={setFilter} />}
          <QuotaMeter date={date} />
          <TowerTimeNote />
        </View>
        <QueryView query={query}>{renderMatches}</QueryView>
      </View>
    </ScreenScrollView>
  )
}
