import { ApiError, commonErrors } from '@oriel/contract/errors'
import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'

import { ErrorState } from '@/components/common/ErrorState'
import { Screen } from '@/components/common/Screen'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { useRooms } from '@/hooks/rooms/rooms'

type Props = { roomId: string; fallbackTitle: string; children: (room: Room) => ReactNode }

export function RoomNotFound({ title }: { title: string }): ReactNode {
  return (
    <Screen title={title}>
      <ErrorState error={new ApiError(commonErrors.not_found)} />
    </Screen>
  )
}

/** Shows the loading and error screens for `children`, which render their own `Screen`. */
export function RoomLoader({ roomId, fallbackTitle, children }: Props): ReactNode {
  return (
    <ScreenLoader query={useRooms()} title={fallbackTitle}>
      {(rooms) => {
        const room = rooms.find(({ id }) => id === roomId)
        return room ? children(room) : <RoomNotFound title={fallbackTitle} />
      }}
    </ScreenLoader>
  )
}
