import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CardFrame, type MessageCardProps } from '@/components/chat/CardFrame'
import { ROOM_ICON } from '@/constants/rooms'
import { useAppNavigation } from '@/hooks/navigation'
import { useBooking } from '@/hooks/rooms/bookings'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

export function BookingMessageCard({ id, surface }: MessageCardProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { data: booking, isPending } = useBooking(id)
  return (
    <CardFrame
      icon={ROOM_ICON}
      surface={surface}
      isLoading={isPending}
      content={
        booking && {
          title: booking.roomName,
          detail: joinDetails(
            booking.status === 'cancelled' && t('rooms.phase.cancelled'),
            formatPeriod(formatter, booking)
          ),
          onPress: () => navigation.navigate('Booking', { bookingId: id })
        }
      }
    />
  )
}
