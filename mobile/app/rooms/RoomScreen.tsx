import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RoomDayView } from '@/components/rooms/RoomDayView'
import { RoomLoader } from '@/components/rooms/RoomLoader'
import { useAppNavigation } from '@/hooks/navigation'
import { useBookableDate } from '@/hooks/rooms/schedule'

type Props = { roomId: string; date?: string }

export default function RoomScreen({ roomId, date }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const bookableDate = useBookableDate(date)
  return (
    <RoomLoader roomId={roomId} fallbackTitle={t('rooms.bookRoom')}>
      {(room) => (
        <RoomDayView
          room={room}
          datePicker={{ ...bookableDate, onChange: (next) => navigation.setParams({ date: next }) }}
        />
      )}
    </RoomLoader>
  )
}
