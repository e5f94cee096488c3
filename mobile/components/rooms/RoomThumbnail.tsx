import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RoomDrawing } from './RoomDrawing'

type Props = { room: Room; size: number }

export function RoomThumbnail({ room, size }: Props): ReactNode {
  return (
    <View className="rounded-[14px] bg-hero" style={{ width: size, height: size }}>
      <RoomDrawing room={room} />
    </View>
  )
}
