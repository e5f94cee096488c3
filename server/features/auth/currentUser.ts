import type { CurrentUser } from '@oriel/contract/auth/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { companies, users } from '../../db/schema/people'
import { disconnectSockets, publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'

export async function getCurrentUser({ database }: Context, viewer: Viewer): Promise<CurrentUser> {
  const rows = await database
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      emailVerified: users.emailVerified,
      role: users.role,
      staffDesk: users.staffDesk,
      companyId: users.companyId,
      companyName: companies.name,
      locale: users.locale
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, viewer.userId))
  return getSingleRow(rows)
}

export async function updateCurrentUser(
  context: Context,
  viewer: Viewer,
  changes: Partial<Pick<CurrentUser, 'name' | 'locale'>>
): Promise<CurrentUser> {
  await runInTransaction(context, async ({ database, clock }) => {
    await database
      .update(users)
      .set({ ...changes, updatedAt: new Date(clock.now()) })
      .where(eq(users.id, viewer.userId))
    await publishEvent(database, [`user:${viewer.userId}`], { type: 'user.updated' })
    // A socket keeps the viewer of its handshake, whose name is the sender name of its messages.
    const isRenamed = changes.name !== undefined && changes.name !== viewer.name
    if (isRenamed) await disconnectSockets(database, [`user:${viewer.userId}`])
  })
  return getCurrentUser(context, viewer)
}
