import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RoomForm } from '@/components/rooms/RoomForm'
import { RoomLoader } from '@/components/rooms/RoomLoader'

type Props = { roomId?: string }

export default function RoomEditorScreen({ roomId }: Props): ReactNode {
  const { t } = useTranslation()
  if (!roomId) return <RoomForm />
  return (
    <RoomLoader roomId={roomId} fallbackTitle={t('rooms.editor.title')}>
      {(room) => <RoomForm key={room.id} room={room} />}
    </RoomLoader>
  )
}
