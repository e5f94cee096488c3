import { DurationChips } from './DurationChips'
import { getRemainingMinutes } from '@oriel/contract/rooms/rules'
import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { MonthCalendar } from '@/components/common/MonthCalendar'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useAppNavigation } from '@/hooks/navigation'
import { useBookingQuota } from '@/hooks/rooms/bookings'
import { useRoomDays } from '@/hooks/rooms/schedule'
import { useSlotSelection } from '@/hooks/rooms/slotSelection'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

import { CalendarButton } from './CalendarButton'
import { type DatePickerProps, DayStrip } from './DayStrip'
import { QuotaMeter } from './QuotaMeter'
import { RoomDayGrid } from './RoomDayGrid'
import { RoomFacts } from './RoomFacts'

type Props = { room: Room; datePicker: DatePickerProps }

/** In a shorter window, relative to the text size, the grid gets the space of the facts and days. */
const FULL_TOOLBAR_MIN_HEIGHT = 560

export function RoomDayView({ room, datePicker }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const isWide = useIsWideLayout()
  const { height, fontScale } = useWindowDimensions()
  const hasFullToolbar = height / fontScale >= FULL_TOOLBAR_MIN_HEIGHT
  const date = datePicker.value
  const query = useRoomDays(date)
  const slots = query.data?.find((roomDay) => roomDay.room.id === room.id)?.slots ?? []
  const selection = useSlotSelection(slots)
  const { period } = selection
  const quota = useBookingQuota(date).data
  const exceedsQuota = quota !== undefined && selection.minutes > getRemainingMinutes(quota)

  const controls = (
    <View className="gap-2">
      {selection.isTaken && <Callout tone="bad" text={t('rooms.day.selectionTaken')} />}
      <DurationChips selection={selection} />
      <QuotaMeter date={date} selectedMinutes={period && selection.minutes} />
    </View>
  )

  return (
    <Screen
      title={room.name}
      subtitle={formatter.formatDay(date)}
      width="wide"
      scrolls={false}
      query={query}
      actions={!isWide && <CalendarButton {...datePicker} />}
      toolbar={
        <>
          {hasFullToolbar && <RoomFacts room={room} />}
          {hasFullToolbar && !isWide && <DayStrip {...datePicker} />}
          <TowerTimeNote />
        </>
      }
      footer={
        <Button
          label={t(period ? 'common.continue' : 'rooms.day.chooseStart')}
          disabled={!period || exceedsQuota}
          onPress={() =>
            period && navigation.navigate('NewBooking', { roomId: room.id, ...period })
          }
        />
      }>
      <View className={`flex-1 ${isWide ? 'flex-row' : ''}`}>
        <View className="flex-1">
          <QueryView
            query={query}
            renderFallback={(state) => (
              <ScrollView contentContainerClassName="grow px-5 pt-2">{state}</ScrollView>
            )}>
            {() => (
              <RoomDayGrid
                room={room}
                slots={slots}
                datePicker={datePicker}
                selection={selection}
              />
            )}
          </QueryView>
        </View>
        {isWide ? (
          <View className="w-[420px]">
            <ScrollView contentContainerClassName="gap-5 px-5 py-3">
              <View className="rounded-2xl border border-line p-2">
                <MonthCalendar key={date} {...datePicker} />
              </View>
              {controls}
            </ScrollView>
          </View>
        ) : (
          <View className="border-t border-line px-5 py-3">{controls}</View>
        )}
      </View>
    </Screen>
  )
}
