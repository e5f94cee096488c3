import { addDays, getLocalDate, getLocalTime } from '@oriel/contract/time'
import { and, between, inArray, lt, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { invoices } from '../../db/schema/invoices'
import type { Job } from '../../lib/jobQueue'
import { getTower } from '../tower/tower'
import { notifyAdmins, publishInvoiceUpdated } from './announcements'
import { mailInvoiceJob } from './mailInvoice'

const DUE_SOON_DAYS = 3
const EARLIEST_REMINDER_TIME = '08:00'

function sendReminders(
  context: Context,
  reason: 'due_soon' | 'overdue',
  filter: SQL | undefined
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const rows = await context.database
      .update(invoices)
      .set({ lastReminder: reason })
      .where(
        and(
          // A processing invoice is reminded of later, if its payment does not succeed.
          inArray(invoices.state, ['unpaid', 'failed']),
          sql`${invoices.lastReminder} is distinct from ${reason}`,
          filter
        )
      )
      .returning()
    for (const invoice of rows) {
      await notifyAdmins(context, invoice, reason)
      await publishInvoiceUpdated(context, invoice)
    }
    if (reason !== 'overdue') return
    const mails = rows.map(({ id }) => ({ invoiceId: id, reason }))
    await context.jobs.enqueue(context.database, mailInvoiceJob, mails)
  })
}

export const sendInvoiceRemindersJob: Job = {
  name: 'send-invoice-reminders',
  cron: '5 * * * *',
  async run(context) {
    const now = context.clock.now()
    const { timeZone } = await getTower(context)
    if (getLocalTime(now, timeZone) < EARLIEST_REMINDER_TIME) return
    const today = getLocalDate(now, timeZone)
    const isDueSoon = between(invoices.dueDate, today, addDays(today, DUE_SOON_DAYS))
    await sendReminders(context, 'due_soon', and(isDueSoon, lt(invoices.issueDate, today)))
    await sendReminders(context, 'overdue', lt(invoices.dueDate, today))
  }
}
