import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Sheet } from '@/components/common/Sheet'
import type { AffectedBookings } from '@/hooks/rooms/rooms'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'

type Props = {
  affected: AffectedBookings
  isLoading: boolean
  onConfirm: (cancelBookingIds: string[]) => void
}

/** Open while the server waits for the cancellation of `affected.bookings` to be confirmed. */
export function AffectedBookingsSheet({ affected, isLoading, onConfirm }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const count = affected.bookings.length
  if (count === 0) return null
  return (
    <Sheet
      title={t('rooms.affected.title', { count })}
      subtitle={t('rooms.affected.subtitle')}
      onClose={affected.clear}
      footer={
        <>
          <Button
            label={t('rooms.affected.confirm', { count })}
            variant="destructive"
            isLoading={isLoading}
            onPress={() => onConfirm(affected.bookings.map(({ id }) => id))}
          />
          <Button label={t('common.notNow')} variant="secondary" onPress={affected.clear} />
        </>
      }>
      <RowGroup>
        {affected.bookings.map((booking) => (
          <ListRow
            key={booking.id}
            leading={<Avatar name={booking.userName} size={44} />}
            title={formatPeriod(formatter, booking)}
            subtitle={joinDetails(booking.title, booking.userName, booking.companyName)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
