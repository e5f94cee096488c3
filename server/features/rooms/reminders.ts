import { REMINDER_LEAD_MINUTES } from '@oriel/contract/rooms/rules'
import { addMinutes } from '@oriel/contract/time'
import { and, between, eq, isNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isAnyId } from '../../db/queries'
import { bookings } from '../../db/schema/rooms'
import type { Job } from '../../lib/jobQueue'
import { getTower } from '../tower/tower'
import { selectBookings } from './bookingQueries'
import { notifyOwners } from './notifyOwners'
import { getReminderText } from './texts'

async function sendDueReminders(context: Context): Promise<void> {
  const now = context.clock.now()
  const dueRows = await context.database
    .update(bookings)
    .set({ remindedAt: now })
    .where(
      and(
        between(bookings.start, now, addMinutes(now, REMINDER_LEAD_MINUTES)),
        eq(bookings.status, 'confirmed'),
        isNull(bookings.remindedAt)
      )
    )
    .returning({ id: bookings.id })
  if (dueRows.length === 0) return
  const dueIds = dueRows.map(({ id }) => id)
  const dueBookings = await selectBookings(context, isAnyId(bookings.id, dueIds))
  const { timeZone } = await getTower(context)
  await notifyOwners(context, dueBookings, (booking) => getReminderText(booking, timeZone))
}

export const bookingReminderJob: Job = {
  name: 'booking-reminders',
  cron: '* * * * *',
  run: (context) => runInTransaction(context, sendDueReminders)
}
