import { useIsWideLayout } from '@/hooks/theme'
import { dateSchema } from '@oriel/contract/fields'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { AllRoomsDay } from '@/components/rooms/AllRoomsDay'
import { CalendarButton } from '@/components/rooms/CalendarButton'
import { ClosuresChip } from '@/components/rooms/ClosuresChip'
import { type DatePickerProps, DayStrip } from '@/components/rooms/DayStrip'
import { NoRoomsState } from '@/components/rooms/NoRoomsState'
import { useAppNavigation } from '@/hooks/navigation'
import { useRoomDays } from '@/hooks/rooms/schedule'
import { useFormatter } from '@/hooks/tower'

type Props = { date?: string }

export default function RoomScheduleScreen({ date }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const isWide = useIsWideLayout()
  const datePicker: DatePickerProps = {
    value: dateSchema.safeParse(date).data ?? formatter.today,
    onChange: (next) => navigation.setParams({ date: next })
  }
  const query = useRoomDays(datePicker.value)
  return (
    <Screen
      title={t('rooms.schedule.title')}
      subtitle={formatter.formatDay(datePicker.value)}
      width="wide"
      scrolls={false}
      query={query}
      actions={
        <>
          {isWide && <ClosuresChip />}
          <CalendarButton {...datePicker} />
        </>
      }
      toolbar={
        <>
          <DayStrip {...datePicker} />
          {!isWide && <ClosuresChip />}
          <TowerTimeNote />
        </>
      }
      footer={
        query.data?.length !== 0 && (
          <Button
            label={t('rooms.closure.title')}
            icon="lock-closed-outline"
            onPress={() => navigation.navigate('CloseRoom', { date: datePicker.value })}
          />
        )
      }>
      <QueryView query={query} renderFallback={(state) => <View className="px-5">{state}</View>}>
        {(roomDays) =>
          roomDays.length > 0 ? (
            <AllRoomsDay date={datePicker.value} roomDays={roomDays} />
          ) : (
            <NoRoomsState />
          )
        }
      </QueryView>
    </Screen>
  )
}
