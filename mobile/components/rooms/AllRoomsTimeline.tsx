import { formatRoomSummary } from '@/lib/rooms/formatting'
import { type Period, SLOT_MINUTES } from '@oriel/contract/rooms/slots'
import { getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/common/Text'
import { SLOT_HEIGHT } from '@/constants/rooms'
import type { RoomDay } from '@/hooks/rooms/schedule'
import { useNow } from '@/hooks/runtime'

import { GridScrollView, TIME_AXIS_WIDTH } from './GridScrollView'
import { ScheduleColumn } from './ScheduleColumn'

type Props = { date: string; roomDays: RoomDay[] }

/** Returns every slot period in which at least one room is open. */
function listRows(roomDays: RoomDay[]): Period[] {
  const slots = roomDays.flatMap((roomDay) => roomDay.slots)
  const slotsByStart = new Map(slots.map((slot) => [slot.start, slot]))
  return [...slotsByStart.values()].sort((a, b) => getMinutesBetween(b.start, a.start))
}

function CurrentTimeLine({ rows }: { rows: Period[] }): ReactNode {
  const now = useNow()
  const row = rows.find(({ start, end }) => start <= now && now < end)
  if (!row) return null
  const rowOffset = rows.indexOf(row) + getMinutesBetween(row.start, now) / SLOT_MINUTES
  return (
    <View
      className="absolute -left-2.5 right-0 h-0.5 justify-center bg-brass"
      style={{ top: rowOffset * SLOT_HEIGHT, pointerEvents: 'none' }}>
      <View className="h-2 w-2 rounded-full bg-brass" />
    </View>
  )
}

export function AllRoomsTimeline({ date, roomDays }: Props): ReactNode {
  const { t } = useTranslation()
  const rows = listRows(roomDays)
  return (
    <>
      <View className="flex-row gap-1.5 px-5 pb-1 pt-3">
        <View style={{ width: TIME_AXIS_WIDTH }} />
        {roomDays.map(({ room }) => (
          <View key={room.id} className="flex-1 px-3">
            <Text variant="strong" numberOfLines={1}>
              {room.name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {formatRoomSummary(t, room)}
            </Text>
          </View>
        ))}
      </View>
      <GridScrollView key={date} date={date} rows={rows}>
        <View className="flex-1 flex-row gap-1.5">
          {/* Drawn under the bookings, where it cannot strike through a title. */}
          <CurrentTimeLine rows={rows} />
          {roomDays.map(({ room, slots }) => (
            <View key={room.id} role="group" aria-label={room.name} className="flex-1 flex-row">
              <ScheduleColumn rows={rows} slots={slots} />
            </View>
          ))}
        </View>
      </GridScrollView>
    </>
  )
}
