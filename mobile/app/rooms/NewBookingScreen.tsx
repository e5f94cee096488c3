import { placementSchema } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { BookingForm } from '@/components/rooms/BookingForm'
import { RoomLoader, RoomNotFound } from '@/components/rooms/RoomLoader'

type Props = { roomId: string; start: string; end: string }

export default function NewBookingScreen(params: Props): ReactNode {
  const { t } = useTranslation()
  const placement = placementSchema.safeParse(params).data
  if (!placement) return <RoomNotFound title={t('rooms.form.title')} />
  return (
    <RoomLoader roomId={placement.roomId} fallbackTitle={t('rooms.form.title')}>
      {(room) => <BookingForm room={room} placement={placement} />}
    </RoomLoader>
  )
}
