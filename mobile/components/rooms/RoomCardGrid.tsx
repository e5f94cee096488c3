import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { RoomDay } from '@/hooks/rooms/schedule'
import { useIsWideLayout } from '@/hooks/theme'

type Props = { roomDays: RoomDay[]; renderCard: (roomDay: RoomDay) => ReactNode }

export function RoomCardGrid({ roomDays, renderCard }: Props): ReactNode {
  const widthClass = useIsWideLayout() ? 'w-1/2' : 'w-full'
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {roomDays.map((roomDay) => (
        <View key={roomDay.room.id} className={`p-1.5 ${widthClass}`}>
          {renderCard(roomDay)}
        </View>
      ))}
    </View>
  )
}
