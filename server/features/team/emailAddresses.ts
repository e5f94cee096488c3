import { createFieldConflict } from '@oriel/contract/errors'
import { teamErrors } from '@oriel/contract/team/schemas'
import { and, eq, isNull } from 'drizzle-orm'

import type { Context } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'

/** `users.email` is unique and not null. The `.invalid` domain can receive no mail. */
export function getTombstoneEmail(userId: string): string {
  return `${userId}@former.invalid`
}

/**
 * Makes `email` available to this transaction, or throws if an active user has it. A former user
 * gives it up and keeps their history, so the address starts again as a new user.
 */
export async function reserveEmail(
  { database }: Context,
  viewer: Viewer,
  email: string
): Promise<void> {
  await acquireTransactionLock(database, `email:${email}`)
  const [owner] = await database.select().from(users).where(eq(users.email, email))
  if (!owner) return
  if (!owner.deactivatedAt) {
    const canSeeOwner = viewer.role === 'staff' || owner.companyId === viewer.companyId
    const error = canSeeOwner ? teamErrors.email_taken : teamErrors.email_unavailable
    throw createFieldConflict(error, 'email')
  }
  await database
    .update(users)
    .set({ email: getTombstoneEmail(owner.id), formerEmail: email })
    .where(and(eq(users.id, owner.id), isNull(users.erasedAt)))
}
