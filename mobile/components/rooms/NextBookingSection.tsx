import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { QueryView } from '@/components/common/QueryView'
import { Section } from '@/components/common/Section'
import { Skeleton } from '@/components/common/Skeleton'
import { useNextBookings, useOpenBooking } from '@/hooks/rooms/bookings'
import { useOpenBookingsTab } from '@/hooks/rooms/bookingsTab'
import { useCurrentUser } from '@/hooks/session'

import { BookingRow } from './BookingRow'

export function NextBookingSection(): ReactNode {
  const { t } = useTranslation()
  const openBookingsTab = useOpenBookingsTab()
  const openBooking = useOpenBooking()
  const query = useNextBookings(useCurrentUser().id)
  const hasMore = (query.data?.length ?? 0) > 1
  return (
    <Section
      title={t('rooms.next.title')}
      action={
        hasMore ? { label: t('common.seeAll'), onPress: () => openBookingsTab('mine') } : undefined
      }>
      <View className="min-h-[72px] justify-center rounded-2xl border border-line px-3.5">
        <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
          {([booking]) =>
            booking ? (
              <BookingRow booking={booking} onPress={openBooking} />
            ) : (
              <ListRow
                icon="add"
                title={t('rooms.next.emptyTitle')}
                subtitle={t('rooms.next.emptyBody')}
                onPress={() => openBookingsTab('rooms')}
              />
            )
          }
        </QueryView>
      </View>
    </Section>
  )
}
