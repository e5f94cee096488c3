import { getBookingPhase } from '@oriel/contract/rooms/rules'
import type { Booking } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { ROOM_ICON } from '@/constants/rooms'
import { useAppNavigation } from '@/hooks/navigation'
import { usePrimeBookingQuery } from '@/hooks/rooms/bookings'
import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod, getBookingTitle } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

import { BookingPhaseBadge } from './BookingPhaseBadge'

type Props = {
  booking: Booking
  showsOwner?: boolean
  leading?: ReactNode
  /** Replaces the navigation to the booking's screen. */
  onPress?: () => void
}

export function BookingRow({ booking, showsOwner, leading, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const primeBookingQuery = usePrimeBookingQuery()
  const phase = getBookingPhase(booking, useNow())
  const hasBadge = phase === 'running' || phase === 'cancelled'

  function openBooking(): void {
    primeBookingQuery(booking)
    navigation.navigate('Booking', { bookingId: booking.id })
  }

  return (
    <ListRow
      icon={ROOM_ICON}
      leading={leading}
      title={getBookingTitle(t, booking)}
      subtitle={joinDetails(
        formatPeriod(formatter, booking),
        booking.roomName,
        showsOwner && booking.userName
      )}
      trailing={hasBadge ? <BookingPhaseBadge phase={phase} /> : undefined}
      onPress={onPress ?? openBooking}
    />
  )
}
