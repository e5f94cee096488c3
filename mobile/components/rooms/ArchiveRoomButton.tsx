import type { Room } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useAffectedBookings, useUpdateRoom } from '@/hooks/rooms/rooms'
import { showSuccessToast } from '@/lib/toast'

import { AffectedBookingsSheet } from './AffectedBookingsSheet'

type Props = { room: Room; onError: (error: Error) => boolean }

/** Archiving can be undone here, so only the cancellation of bookings is confirmed. */
export function ArchiveRoomButton({ room, onError }: Props): ReactNode {
  const { t } = useTranslation()
  const affected = useAffectedBookings()
  const params = { id: room.id }
  const update = useUpdateRoom({
    onError: (error) => affected.captureError(error) || onError(error),
    onSuccess({ active }) {
      affected.clear()
      showSuccessToast(t(active ? 'rooms.editor.restored' : 'rooms.editor.archived'))
    }
  })
  return (
    <>
      <Button
        label={t(room.active ? 'rooms.editor.archive' : 'rooms.editor.restore')}
        variant={room.active ? 'destructiveLink' : 'link'}
        isLoading={update.isPending}
        onPress={() => update.mutate({ params, body: { active: !room.active } })}
      />
      <AffectedBookingsSheet
        affected={affected}
        isLoading={update.isPending}
        onConfirm={(cancelBookingIds) =>
          update.mutate({ params, body: { active: false, cancelBookingIds } })
        }
      />
    </>
  )
}
