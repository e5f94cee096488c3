import createCalendar from 'ical-generator'

export const CALENDAR_CONTENT_TYPE = 'text/calendar; charset=utf-8'

export type CalendarEvent = {
  /** The event's UID. A calendar that imports the same id again keeps one entry. */
  id: string
  start: string
  end: string
  title: string
  location: string
  description: string
}

/** Returns an iCalendar (.ics) file with one event. Its times are in UTC. */
export function createCalendarFile({ title, ...event }: CalendarEvent): string {
  return createCalendar({
    prodId: { company: 'Oriel', product: 'Oriel' },
    events: [{ ...event, summary: title }]
  }).toString()
}
