import { View } from 'react-native'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DEFAULT_LIST_SCOPE, ListScopeChips } from '@/components/bookingsTab/ListScopeChips'
import { ListWithPreview } from '@/components/bookingsTab/ListWithPreview'
import { EmptyState } from '@/components/common/EmptyState'
import { SelectableRow } from '@/components/common/SelectableRow'
import { VirtualList } from '@/components/common/VirtualList'
import { ROOM_ICON } from '@/constants/rooms'
import { usePreviewSelection } from '@/hooks/rooms/bookingsTab'
import { useBookings, useOpenBooking } from '@/hooks/rooms/bookings'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'

import { AddToCalendarButton } from './AddToCalendarButton'
import { BookingDetails } from './BookingDetails'
import { BookingRow } from './BookingRow'
import { QuotaMeter } from './QuotaMeter'

type Props = { onBookRoom: () => void }

export function BookingsPane({ onBookRoom }: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { today } = useFormatter()
  const [scope, setScope] = useState(DEFAULT_LIST_SCOPE)
  const { period, isCompanyWide } = scope
  const bookings = useBookings({ period, userId: isCompanyWide ? undefined : user.id })
  const { selectedItem, selectItem } = usePreviewSelection(bookings.data, useOpenBooking())
  return (
    <ListWithPreview
      toolbar={
        <>
          <View className="py-2">
            <QuotaMeter date={today} />
          </View>
          <ListScopeChips value={scope} onChange={setScope} />
        </>
      }
      selectedItem={selectedItem}
      renderPreview={(booking) => (
        <BookingDetails booking={booking}>
          {period === 'upcoming' && <AddToCalendarButton bookingId={booking.id} />}
        </BookingDetails>
      )}>
      <VirtualList
        key={period}
        query={bookings}
        isPadded={false}
        renderItem={(booking) => (
          <SelectableRow isSelected={booking === selectedItem}>
            <BookingRow booking={booking} showsOwner={isCompanyWide} onPress={selectItem} />
          </SelectableRow>
        )}
        empty={
          <EmptyState
            icon={ROOM_ICON}
            title={t(`rooms.list.${period}EmptyTitle`)}
            body={t(`rooms.list.${period}EmptyBody`)}
            action={{ label: t('rooms.bookRoom'), onPress: onBookRoom }}
          />
        }
      />
    </ListWithPreview>
  )
}
