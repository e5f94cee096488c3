import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { StatusBadge } from '@/components/common/StatusBadge'
import { VirtualList } from '@/components/common/VirtualList'
import { NoRoomsState } from '@/components/rooms/NoRoomsState'
import { RoomThumbnail } from '@/components/rooms/RoomThumbnail'
import { useAppNavigation } from '@/hooks/navigation'
import { useRooms } from '@/hooks/rooms/rooms'
import { useFormatter } from '@/hooks/tower'
import { formatRoomHours, formatRoomSummary } from '@/lib/rooms/formatting'

export default function RoomCatalogScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const rooms = useRooms()
  return (
    <Screen
      title={t('rooms.catalog.title')}
      query={rooms}
      scrolls={false}
      footer={
        <Button
          label={t('rooms.catalog.add')}
          icon="add"
          onPress={() => navigation.navigate('RoomEditor')}
        />
      }>
      <VirtualList
        query={rooms}
        empty={<NoRoomsState body={t('rooms.catalog.emptyBody')} />}
        renderItem={(room) => (
          <ListRow
            leading={<RoomThumbnail room={room} size={56} />}
            title={room.name}
            subtitle={`${formatRoomSummary(t, room)}\n${formatRoomHours(t, formatter, room.hours)}`}
            trailing={
              room.active ? undefined : (
                <StatusBadge tone="neutral" label={t('rooms.catalog.archived')} />
              )
            }
            onPress={() => navigation.navigate('RoomEditor', { roomId: room.id })}
          />
        )}
      />
    </Screen>
  )
}
