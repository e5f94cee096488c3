import { z } from 'zod'

export const roomEvents = {
  /** A room was added, changed or archived. */
  'rooms.updated': z.object({}),
  /** The schedule changed on `dates`. Null means a closure, which can cover any number of days. */
  'rooms.schedule': z.object({ dates: z.array(z.string()).nullable() }),
  /** A booking that the recipient may read was made, transferred or cancelled. */
  'bookings.updated': z.object({}),
  /** The booked hours of the recipient's company changed. */
  'bookings.quota': z.object({})
}
