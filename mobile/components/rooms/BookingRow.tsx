import { getBookingPhase } from '@oriel/contract/rooms/rules'
import type { Booking } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DateTile } from '@/components/common/DateTile'
import { ListRow } from '@/components/common/ListRow'
import { BOOKING_PHASE_TONES } from '@/constants/rooms'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod, getBookingTitle } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

type Props = { booking: Booking; showsOwner?: boolean; onPress: (booking: Booking) => void }

export function BookingRow({ booking, showsOwner, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const phase = getBookingPhase(booking, useNow())
  const showsPhase = phase === 'running' || phase === 'cancelled'
  const details = joinDetails(
    showsPhase && t(`rooms.phase.${phase}`),
    showsOwner
      ? joinDetails(booking.roomName, booking.userName)
      : t('rooms.location', { room: booking.roomName, level: booking.roomLevel })
  )
  return (
    <ListRow
      leading={
        <DateTile
          instant={booking.start}
          tone={showsPhase ? BOOKING_PHASE_TONES[phase] : undefined}
        />
      }
      title={getBookingTitle(t, booking)}
      subtitle={`${formatPeriod(formatter, booking)}\n${details}`}
      onPress={() => onPress(booking)}
    />
  )
}
