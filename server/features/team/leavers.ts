import { createFieldError } from '@oriel/contract/errors'
import { HOLDING_KINDS, type Holdings, type User } from '@oriel/contract/team/schemas'
import { and, eq, isNull, sql } from 'drizzle-orm'

import { type Context, runInTransaction, type UserDataHooks } from '../../context'
import { isAnyId } from '../../db/queries'
import { sessions } from '../../db/schema/auth'
import { accessRules } from '../../db/schema/office'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { revokeSessions } from '../auth/sessions'
import { assertNotLastInRole, getUser, lockUser, publishTeamChange } from './users'

type Successor = { id: string; name: string }

export function listUserDataHooks({ features }: Context): UserDataHooks[] {
  return features.flatMap(({ userData }) => userData ?? [])
}

export async function getHoldings(
  context: Context,
  viewer: Viewer,
  userId: string
): Promise<Holdings> {
  await getUser(context, viewer, userId)
  const holdings: Holdings = { bookings: 0, visits: 0, requests: 0, memberships: 0 }
  for (const kind of HOLDING_KINDS) {
    const hooks = listUserDataHooks(context).find(({ name }) => name === kind)
    holdings[kind] = (await hooks?.countHoldings?.(context, userId)) ?? 0
  }
  return holdings
}

async function recordLeaverAuditEntries(
  { database, clock }: Context,
  actor: Viewer,
  userIds: string[],
  successor: Successor | null
): Promise<void> {
  const changes = successor ? { successorName: { from: null, to: successor.name } } : {}
  await database.execute(sql`
    insert into audit_entries (actor_id, entity, entity_id, action, label, changes, at)
    select ${actor.userId}, 'user', id, 'archived', name, ${JSON.stringify(changes)}, ${clock.now()}
    from users where ${isAnyId(users.id, userIds)}`)
}

/** The leaver step, without its checks. The caller holds the lock on the users' company. */
export async function deactivateUsers(
  context: Context,
  actor: Viewer,
  userIds: string[],
  successor: Successor | null
): Promise<void> {
  if (userIds.length === 0) return
  const { database, clock } = context
  // First, so that the hooks' notifications skip the leavers.
  await database.update(users).set({ deactivatedAt: clock.now() }).where(isAnyId(users.id, userIds))
  await revokeSessions(context, isAnyId(sessions.userId, userIds))
  await database.delete(accessRules).where(isAnyId(accessRules.userId, userIds))
  for (const hooks of listUserDataHooks(context)) {
    await hooks.releaseHoldings?.(context, { actor, userIds, successorId: successor?.id ?? null })
  }
  await recordLeaverAuditEntries(context, actor, userIds, successor)
}

/** A successor is another active user of the leaver's company, or of the staff. */
async function getSuccessor(
  { database }: Context,
  leaver: User,
  successorId: string
): Promise<Successor> {
  const [user] = await database
    .select()
    .from(users)
    .where(and(eq(users.id, successorId), isNull(users.deactivatedAt)))
  if (user && user.id !== leaver.id && user.companyId === leaver.companyId) return user
  throw createFieldError('successorId', 'invalid_successor')
}

export function deactivateUser(
  context: Context,
  viewer: Viewer,
  userId: string,
  successorId: string | null
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const leaver = await lockUser(context, viewer, userId)
    if (leaver.deactivatedAt) return
    assertNotLastInRole(leaver)
    const successor = successorId ? await getSuccessor(context, leaver, successorId) : null
    await deactivateUsers(context, viewer, [userId], successor)
    await publishTeamChange(context, leaver.companyId)
  })
}
