import type { ReactNode } from 'react'

import { createLazyComponent } from '@/components/shell/createLazyComponent'

import type { CalendarProps } from './CalendarGrid'

// react-native-calendars is large, so it stays out of the browser's first script.
const CalendarGrid = createLazyComponent(() => import('./CalendarGrid'))

export function MonthCalendar(props: CalendarProps): ReactNode {
  return <CalendarGrid {...props} />
}
