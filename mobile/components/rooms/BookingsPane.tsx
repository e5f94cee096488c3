import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { VirtualList } from '@/components/common/VirtualList'
import { ROOM_ICON } from '@/constants/rooms'
import { useBookings } from '@/hooks/rooms/bookings'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'

import { BookingRow } from './BookingRow'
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
  return (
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
        renderItem={(booking) => <BookingRow booking={booking} showsOwner={showsCompany} />}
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
}
