import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { VirtualList } from '@/components/common/VirtualList'
import { ROOM_ICON } from '@/constants/rooms'
import { useBookings } from '@/hooks/rooms/bookings'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

import { AddToCalendarButton } from './AddToCalendarButton'
import { BookingDetails } from './BookingDetails'
import { BookingRow } from './BookingRow'
import { DateTile } from './DateTile'
import { QuotaMeter } from './QuotaMeter'

type Props = { onBookRoom: () => void }

const PERIODS = ['upcoming', 'past'] as const

export function BookingsPane({ onBookRoom }: Props): ReactNode {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { today } = useFormatter()
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming')
  const [showsCompany, setShowsCompany] = useState(false)
  const bookings = useBookings({ period, userId: showsCompany ? undefined : user.id })
  const isWide = useIsWideLayout()
  const [selectedId, setSelectedId] = useState<string>()
  const selected = bookings.data?.find(({ id }) => id === selectedId) ?? bookings.data?.[0]

  const list = (
    <>
      <View className="gap-2 px-5 py-1">
        <Card variant="soft">
          <QuotaMeter date={today} />
        </Card>
        <ChipRow>
          {PERIODS.map((name) => (
            <Chip
              key={name}
              label={t(`rooms.list.${name}`)}
              isSelected={name === period}
              onPress={() => setPeriod(name)}
            />
          ))}
          {user.role === 'admin' && (
            <Chip
              icon={showsCompany ? 'checkbox' : 'square-outline'}
              label={t('rooms.list.company')}
              isSelected={showsCompany}
              onPress={() => setShowsCompany(!showsCompany)}
            />
          )}
        </ChipRow>
        <TowerTimeNote />
      </View>
      <VirtualList
        query={bookings}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            showsOwner={showsCompany}
            leading={
              <DateTile instant={booking.start} isSelected={isWide && booking === selected} />
            }
            onPress={isWide ? () => setSelectedId(booking.id) : undefined}
          />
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
    </>
  )
  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">{list}</View>
      {isWide && selected && (
        <View key={selected.id} className="flex-1">
          <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-1">
            <BookingDetails booking={selected} />
            {period === 'upcoming' && <AddToCalendarButton bookingId={selected.id} />}
          </ScrollView>
        </View>
      )}
    </View>
  )
}
