import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useNextBookings } from '@/hooks/rooms/bookings'

import { BookingRow } from './BookingRow'

type Props = { userId: string }

const MAX_ROW_COUNT = 3

export function TenantBookingsSection({ userId }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Section title={t('rooms.tenant.title')}>
      <QueryView query={useNextBookings(userId)} skeleton={<Skeleton rowCount={1} />}>
        {(bookings) =>
          bookings.length > 0 ? (
            <RowGroup>
              {bookings.slice(0, MAX_ROW_COUNT).map((booking) => (
                <BookingRow key={booking.id} booking={booking} />
              ))}
            </RowGroup>
          ) : (
            <Text variant="small" color="muted">
              {t('rooms.tenant.empty')}
            </Text>
          )
        }
      </QueryView>
    </Section>
  )
}
