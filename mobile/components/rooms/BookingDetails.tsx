import { getBookingPhase, REMINDER_LEAD_MINUTES } from '@oriel/contract/rooms/rules'
import type { Booking } from '@oriel/contract/rooms/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { type Fact, FactRow } from '@/components/common/FactRow'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Text } from '@/components/common/Text'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { MessageTenantButton } from '@/components/inbox/MessageTenantButton'
import { ROOM_ICON } from '@/constants/rooms'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'
import { useRooms } from '@/hooks/rooms/rooms'
import { useNow } from '@/hooks/runtime'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { getBookingTitle } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

import { BookingHero } from './BookingHero'
import { BookingPhaseBadge } from './BookingPhaseBadge'
import { CancelBookingSheet } from './CancelBookingSheet'

type Props = {
  booking: Booking
  /** Further buttons, above "Cancel booking". */
  children?: ReactNode
}

function CancellationCallout({ booking }: Pick<Props, 'booking'>): ReactNode {
  const { t } = useTranslation()
  const isOwner = useCurrentUser().id === booking.userId
  const { cancellationCause: cause, cancellationReason, userName } = booking
  if (!cause || (cause === 'owner' && isOwner)) return null
  const lines = [t(`rooms.cause.${cause}`, { name: userName }), cancellationReason]
  return <Callout tone="bad" text={lines.filter(Boolean).join('\n')} />
}

export function BookingDetails({ booking, children }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openDeskChat = useOpenDeskChat()
  const user = useCurrentUser()
  const isTenant = user.role !== 'staff'
  const [isCancelling, setIsCancelling] = useState(false)
  const { roomId, userName } = booking
  const date = useFormatter().getDate(booking.start)
  const room = useRooms().data?.find(({ id }) => id === roomId)
  const phase = getBookingPhase(booking, useNow())
  const isOver = phase === 'ended' || phase === 'cancelled'

  const facts: Fact[] = [
    { icon: 'people-outline', text: t('rooms.people', { count: booking.attendees }) }
  ]
  if (phase === 'upcoming' && booking.userId === user.id) {
    const text = t('rooms.detail.reminder', { minutes: REMINDER_LEAD_MINUTES })
    facts.push({ icon: 'alarm-outline', text })
  }

  return (
    <>
      <BookingHero
        period={booking}
        location={t('rooms.location', { room: booking.roomName, level: booking.roomLevel })}
        room={room}
        badge={<BookingPhaseBadge phase={phase} />}
      />
      <CancellationCallout booking={booking} />
      <View className="gap-1.5 pt-1">
        <Text role="heading" aria-level={2} variant="heading">
          {getBookingTitle(t, booking)}
        </Text>
        <FactRow facts={facts} />
        <TowerTimeNote />
      </View>
      <RowGroup>
        <ListRow
          leading={<Avatar name={userName} size={44} />}
          title={userName}
          subtitle={booking.companyName}
          trailing={
            !isTenant && (
              <MessageTenantButton
                label={t('inbox.messageTenant')}
                userId={booking.userId}
                card={{ type: 'booking', id: booking.id }}
              />
            )
          }
        />
        {room && (
          <ListRow
            icon={ROOM_ICON}
            title={room.name}
            subtitle={joinDetails(
              t('rooms.seats', { count: room.capacity }),
              ...room.equipment.map((item) => t(`rooms.equipment.${item}`))
            )}
            onPress={isTenant ? () => navigation.navigate('Room', { roomId, date }) : undefined}
          />
        )}
        {isTenant && (
          <ListRow
            icon="chatbubbles-outline"
            title={t('rooms.detail.ask')}
            subtitle={t(isOver ? 'rooms.detail.askLaterHint' : 'rooms.detail.askHint')}
            onPress={() => openDeskChat('reception', { type: 'booking', id: booking.id })}
          />
        )}
      </RowGroup>
      {children}
      {phase === 'upcoming' && (
        <Button
          label={t('rooms.detail.cancel')}
          variant="destructiveLink"
          onPress={() => setIsCancelling(true)}
        />
      )}
      {isCancelling && (
        <CancelBookingSheet booking={booking} onClose={() => setIsCancelling(false)} />
      )}
    </>
  )
}
