import { getBookingPhase } from '@oriel/contract/rooms/rules'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { AddToCalendarButton } from '@/components/rooms/AddToCalendarButton'
import { BookingDetails } from '@/components/rooms/BookingDetails'
import { useBooking } from '@/hooks/rooms/bookings'
import { useOpenBookingsTab } from '@/hooks/rooms/bookingsTab'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'

type Props = { bookingId: string }

export default function BookingScreen({ bookingId }: Props): ReactNode {
  const { t } = useTranslation()
  const now = useNow()
  const isTenant = useCurrentUser().role !== 'staff'
  const openBookingsTab = useOpenBookingsTab()
  const query = useBooking(bookingId)
  const phase = query.data && getBookingPhase(query.data, now)

  const calendarButton = <AddToCalendarButton bookingId={bookingId} />
  const bookButton = isTenant && (
    <Button label={t('rooms.bookRoom')} onPress={() => openBookingsTab('rooms')} />
  )
  return (
    <Screen
      title={t('rooms.detail.title')}
      query={query}
      footer={phase && (phase === 'upcoming' || phase === 'running' ? calendarButton : bookButton)}>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(booking) => <BookingDetails booking={booking} />}
      </QueryView>
    </Screen>
  )
}
