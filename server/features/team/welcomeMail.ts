import { and, eq, isNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { users } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import { consumeRateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import { findCompanyName } from '../management/companies'
import { getTower } from '../tower/tower'
import { WELCOME_MAILS_PER_RECIPIENT } from './limits'
import { getWelcomeMail } from './texts'
import { lockActiveUser } from './users'

/** Sets `users.welcomeMailSentAt`, and skips a user who has it or is deactivated. */
export const welcomeMailJob: Job<{ userId: string }> = {
  name: 'send-welcome-mail',
  async run(context, { userId }) {
    const { database, clock, mailer, settings } = context
    const [user] = await database
      .select()
      .from(users)
      .where(
        and(eq(users.id, userId), isNull(users.deactivatedAt), isNull(users.welcomeMailSentAt))
      )
    if (!user) return
    const mails = getWelcomeMail({
      name: user.name,
      email: user.email,
      companyName: await findCompanyName(context, user.companyId),
      towerName: (await getTower(context)).name,
      appUrl: `${settings.PUBLIC_URL}/app`
    })
    await mailer.send({ to: user.email, ...mails[user.locale] })
    await database.update(users).set({ welcomeMailSentAt: clock.now() }).where(eq(users.id, userId))
  }
}

/** Enqueues the mail even if the user has already had one. Call it in a transaction. */
export async function enqueueWelcomeMail(
  { database, jobs }: Context,
  userId: string
): Promise<void> {
  await database.update(users).set({ welcomeMailSentAt: null }).where(eq(users.id, userId))
  await jobs.enqueue(database, welcomeMailJob, [{ userId }])
}

export function resendWelcomeMail(context: Context, viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockActiveUser(context, viewer, userId)
    await consumeRateLimit(context, WELCOME_MAILS_PER_RECIPIENT, userId)
    await enqueueWelcomeMail(context, userId)
  })
}
