import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useCalendarExport } from '@/hooks/rooms/bookings'

type Props = { bookingId: string }

const CALENDAR_FILE = { name: 'booking.ics', mimeType: 'text/calendar' }

export function AddToCalendarButton({ bookingId }: Props): ReactNode {
  const { t } = useTranslation()
  const calendarExport = useCalendarExport()
  const input = { params: { id: bookingId } }
  return (
    <Button
      label={t('rooms.detail.addToCalendar')}
      icon="calendar-outline"
      isLoading={calendarExport.isPending}
      onPress={() => calendarExport.mutate({ ...CALENDAR_FILE, input })}
    />
  )
}
