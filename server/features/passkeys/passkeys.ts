import { getAuthenticatorName } from '@better-auth/passkey'
import type { Passkey } from '@oriel/contract/passkeys/schemas'
import { and, desc, eq, gt, notExists, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction, type UserDataHooks } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { sessions } from '../../db/schema/auth'
import { answeredPasskeyOffers, passkeys } from '../../db/schema/passkeys'
import { publishEvent } from '../../lib/realtime/publish'
import type { SessionViewer, Viewer } from '../../lib/viewer'
import { SESSION_FRESH_SECONDS } from '../auth/createAuth'

function getPasskeyFilter(viewer: Viewer): SQL {
  return eq(passkeys.userId, viewer.userId)
}

export function toPasskey(row: typeof passkeys.$inferSelect): Passkey {
  return {
    id: row.id,
    deviceName: row.name,
    providerName: getAuthenticatorName(row.aaguid) ?? null,
    createdAt: row.createdAt.toISOString(),
    lastUsedAt: row.lastUsedAt
  }
}

export function publishPasskeysUpdated({ database }: Context, userId: string): Promise<void> {
  return publishEvent(database, [`user:${userId}`], { type: 'passkeys.updated' })
}

export async function listPasskeys({ database }: Context, viewer: Viewer): Promise<Passkey[]> {
  const rows = await database
    .select()
    .from(passkeys)
    .where(getPasskeyFilter(viewer))
    .orderBy(desc(passkeys.createdAt), passkeys.id)
  return rows.map(toPasskey)
}

export function deletePasskey(context: Context, viewer: Viewer, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const rows = await context.database
      .delete(passkeys)
      .where(and(getPasskeyFilter(viewer), eq(passkeys.id, id)))
      .returning({ userId: passkeys.userId })
    await publishPasskeysUpdated(context, getRowOrNotFound(rows).userId)
  })
}

/** The offer is due until the user answers it, while the session can add a passkey without a code. */
export async function isPasskeyOfferDue(
  { database }: Context,
  viewer: SessionViewer
): Promise<boolean> {
  const answer = database
    .select()
    .from(answeredPasskeyOffers)
    .where(eq(answeredPasskeyOffers.userId, viewer.userId))
  const isDue = and(
    eq(sessions.id, viewer.sessionId),
    gt(sessions.createdAt, sql`now() - make_interval(secs => ${SESSION_FRESH_SECONDS})`),
    notExists(answer)
  )
  return (await database.$count(sessions, isDue)) > 0
}

export function dismissPasskeyOffer(context: Context, { userId }: Viewer): Promise<void> {
  return runInTransaction(context, async (context) => {
    await context.database.insert(answeredPasskeyOffers).values({ userId }).onConflictDoNothing()
    await publishPasskeysUpdated(context, userId)
  })
}

export const passkeyUserData: UserDataHooks = {
  name: 'passkeys',
  exportData: listPasskeys,
  async eraseData({ database }, userId) {
    await database.delete(passkeys).where(eq(passkeys.userId, userId))
    await database.delete(answeredPasskeyOffers).where(eq(answeredPasskeyOffers.userId, userId))
  }
}
