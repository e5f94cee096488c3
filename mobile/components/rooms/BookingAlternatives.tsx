import { type DaySchedule, findAlternatives } from '@oriel/contract/rooms/availability'
import type { Placement } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { useAppNavigation } from '@/hooks/navigation'
import { useRooms } from '@/hooks/rooms/rooms'
import { useFormatter } from '@/hooks/tower'
import { formatRoomSummary, formatTimeRange } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

import { RoomThumbnail } from './RoomThumbnail'

type Props = {
  request: Placement & { attendees: number }
  schedule: DaySchedule
  onSelect: (placement: Placement) => void
}

export function BookingAlternatives({ request, schedule, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { times, rooms } = findAlternatives(request, useRooms().data ?? [], schedule)
  if (times.length + rooms.length === 0) {
    return (
      <Callout
        tone="neutral"
        icon="calendar-outline"
        text={t('rooms.form.noAlternatives')}
        action={{
          label: t('rooms.form.chooseAnother'),
          onPress: () => navigation.popTo('Room', { roomId: request.roomId, date: schedule.date })
        }}
      />
    )
  }
  return (
    <>
      {times.length > 0 && (
        <Field label={t('rooms.form.otherTimes')}>
          <ChipRow>
            {times.map((alternative) => (
              <Chip
                key={alternative.start}
                label={formatTimeRange(formatter, alternative)}
                onPress={() => onSelect(alternative)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {rooms.length > 0 && (
        <Field label={t('rooms.form.otherRooms')}>
          <RowGroup>
            {rooms.map(({ room, ...placement }) => (
              <ListRow
                key={room.id}
                leading={<RoomThumbnail room={room} size={44} />}
                title={room.name}
                subtitle={joinDetails(
                  formatTimeRange(formatter, placement),
                  formatRoomSummary(t, room)
                )}
                onPress={() => onSelect(placement)}
              />
            ))}
          </RowGroup>
        </Field>
      )}
    </>
  )
}
