import { SegmentedControl } from '@/components/common/SegmentedControl'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { BookingsPane } from '@/components/rooms/BookingsPane'
import { CalendarButton } from '@/components/rooms/CalendarButton'
import { RoomsPane } from '@/components/rooms/RoomsPane'
import { VisitsPane } from '@/components/visits/VisitsPane'
import { BOOKINGS_VIEWS, useBookingsView } from '@/hooks/rooms/bookingsTab'
import { useRooms } from '@/hooks/rooms/rooms'
import { useBookableDate } from '@/hooks/rooms/schedule'

export default function BookingsScreen(): ReactNode {
  const { t } = useTranslation()
  const [view, setView] = useBookingsView()
  const [requestedDate, setRequestedDate] = useState<string>()
  const datePicker = { ...useBookableDate(requestedDate), onChange: setRequestedDate }
  return (
    <Screen
      variant="tab"
      title={t('common.tabs.Bookings')}
      width="wide"
      scrolls={false}
      query={useRooms()}
      actions={view === 'rooms' && <CalendarButton {...datePicker} />}
      toolbar={
        <SegmentedControl
          label={t('common.tabs.Bookings')}
          options={BOOKINGS_VIEWS.map((value) => ({ value, title: t(`rooms.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      }>
      {view === 'rooms' && <RoomsPane datePicker={datePicker} />}
      {view === 'mine' && <BookingsPane onBookRoom={() => setView('rooms')} />}
      {view === 'visitors' && <VisitsPane />}
    </Screen>
  )
}
