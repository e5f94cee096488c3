import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useNextBookings, useOpenBooking } from '@/hooks/rooms/bookings'

import { BookingRow } from './BookingRow'

type Props = { userId: string }

const MAX_ROW_COUNT = 3

export function TenantBookingsSection({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  const openBooking = useOpenBooking()
  const bookings = useNextBookings(userId).data
  if (!bookings?.length) return null
  return (
    <Section title={t('rooms.tenant.title')}>
      <RowGroup>
        {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
          <BookingRow key={booking.id} booking={booking} onPress={openBooking} />
        ))}
      </RowGroup>
    </Section>
  )
}
