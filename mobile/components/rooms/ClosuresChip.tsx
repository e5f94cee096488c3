import type { RoomClosure } from '@oriel/contract/rooms/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import { useDeleteRoomClosure, useRoomClosures } from '@/hooks/rooms/rooms'
import { showSuccessToast } from '@/lib/toast'

import { ClosureRow } from './ClosureRow'

/** Opens the current and planned closures of all rooms. Renders nothing if there are none. */
export function ClosuresChip(): ReactNode {
  const { t } = useTranslation()
  const closures = useRoomClosures().data ?? []
  const [isOpen, setIsOpen] = useState(false)
  const [selectedClosure, setSelectedClosure] = useState<RoomClosure>()
  const deletion = useDeleteRoomClosure({
    onSuccess() {
      setSelectedClosure(undefined)
      setIsOpen(false)
      showSuccessToast(t('rooms.schedule.reopened'))
    }
  })
  if (closures.length === 0 && !isOpen) return null
  return (
    <View className="flex-row">
      <Chip
        icon="lock-closed-outline"
        label={t('rooms.schedule.closureCount', { count: closures.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('rooms.schedule.closures')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {closures.map((closure) => (
              <ClosureRow
                key={closure.id}
                closure={closure}
                onReopen={() => setSelectedClosure(closure)}
              />
            ))}
          </RowGroup>
          {selectedClosure && (
            <ConfirmSheet
              title={t('rooms.schedule.reopenTitle', { room: selectedClosure.roomName })}
              body={t('rooms.schedule.reopenBody')}
              confirmLabel={t('rooms.schedule.reopen')}
              isDestructive={false}
              isLoading={deletion.isPending}
              onConfirm={() => deletion.mutate({ params: { id: selectedClosure.id } })}
              onClose={() => setSelectedClosure(undefined)}
            />
          )}
        </Sheet>
      )}
    </View>
  )
}
