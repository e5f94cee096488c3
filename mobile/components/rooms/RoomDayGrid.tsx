import { getDayPeriod } from '@oriel/contract/rooms/slots'
import { addDays, getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { FactRow } from '@/components/common/FactRow'
import type { RoomDay } from '@/hooks/rooms/schedule'
import type { SlotSelection } from '@/hooks/rooms/slotSelection'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { formatRoomHours } from '@/lib/rooms/formatting'

import type { DatePickerProps } from './DayStrip'
import { GridScrollView } from './GridScrollView'
import { ScheduleColumn } from './ScheduleColumn'

type Props = RoomDay & { datePicker: DatePickerProps; selection: SlotSelection }

function hasClockChange(date: string, timeZone: string): boolean {
  const { start, end } = getDayPeriod(date, timeZone)
  return getMinutesBetween(start, end) !== 24 * 60
}

/** The part of a room's day that is still ahead. */
export function RoomDayGrid({ room, slots, datePicker, selection }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const date = datePicker.value
  const rows = slots.filter(
    ({ freeMinutes, block, end }) => freeMinutes > 0 || (block && end > now)
  )

  if (rows.length === 0) {
    const nextDayAction = {
      label: t('rooms.day.nextDay'),
      onPress: (): void => datePicker.onChange(addDays(date, 1))
    }
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon="moon-outline"
          title={t('rooms.day.emptyTitle')}
          body={t('rooms.day.emptyBody', { hours: formatRoomHours(t, formatter, room.hours) })}
          action={date === datePicker.maxDate ? undefined : nextDayAction}
        />
      </ScrollView>
    )
  }
  return (
    <>
      {hasClockChange(date, formatter.timeZone) && (
        <View className="px-5 pb-1">
          <FactRow facts={[{ icon: 'time-outline', text: t('rooms.day.clockChange') }]} />
        </View>
      )}
      <GridScrollView key={date} date={date} rows={rows}>
        <ScheduleColumn
          rows={rows}
          slots={slots}
          selection={selection.period}
          onSelectSlot={selection.selectSlot}
        />
      </GridScrollView>
    </>
  )
}
