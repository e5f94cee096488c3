import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { canChangeEmail, validateUserRole } from '@oriel/contract/team/rules'
import { teamErrors, type UserChanges, type UserDetail } from '@oriel/contract/team/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { sessions } from '../../db/schema/auth'
import { users } from '../../db/schema/people'
import { consumeRateLimit } from '../../lib/rateLimit'
import { disconnectSockets, publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { revokeSessions } from '../auth/sessions'
import { loadViewer } from '../auth/viewers'
import { reserveEmail } from './emailAddresses'
import { listUserDataHooks } from './leavers'
import { NEW_ADDRESSES_PER_USER } from './limits'
import { assertNotLastInRole, getUser, lockActiveUser, publishTeamChange } from './users'
import { enqueueWelcomeMail } from './welcomeMail'

/** Whoever signed in with the previous address is signed out. */
async function changeEmail(
  context: Context,
  viewer: Viewer,
  user: UserDetail,
  email: string
): Promise<void> {
  if (!canChangeEmail(viewer.accessRole, user)) throw new ApiError(teamErrors.email_locked)
  await reserveEmail(context, viewer, email)
  await context.database.update(users).set({ email }).where(eq(users.id, user.id))
  await revokeSessions(context, eq(sessions.userId, user.id))
  await enqueueWelcomeMail(context, user.id)
}

export async function applyRoleChange(context: Context, userId: string): Promise<void> {
  const user = await loadViewer(context.database, userId)
  for (const hooks of listUserDataHooks(context)) await hooks.applyRoleChange?.(context, user)
}

export async function updateUser(
  context: Context,
  viewer: Viewer,
  userId: string,
  input: UserChanges
): Promise<UserDetail> {
  const { email, ...fields } = input
  // Outside the transaction, so that a refused address counts too.
  if (email) await consumeRateLimit(context, NEW_ADDRESSES_PER_USER, viewer.userId)

  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    const before = await lockActiveUser(context, viewer, userId)
    assertNoFieldErrors(validateUserRole({ ...before, ...fields }))
    const changes = getAuditChanges<UserDetail>(before, input)
    if (Object.keys(changes).length === 0) return before
    const isRoleChange = 'role' in changes || 'staffDesk' in changes
    if (isRoleChange) assertNotLastInRole(before)

    if (email && changes.email) await changeEmail(context, viewer, before, email)
    await database
      .update(users)
      .set({ ...fields, updatedAt: new Date(clock.now()) })
      .where(eq(users.id, userId))
    if (isRoleChange) await applyRoleChange(context, userId)
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'user',
      entityId: userId,
      action: 'updated',
      label: fields.name ?? before.name,
      changes
    })
    await publishTeamChange(context, before.companyId)
    await publishEvent(database, [`user:${userId}`], { type: 'user.updated' })
    // A socket keeps the name, role and desk of its handshake.
    await disconnectSockets(database, [`user:${userId}`])
    return getUser(context, viewer, userId)
  })
}
