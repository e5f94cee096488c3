import { randomUUID } from 'node:crypto'

import { type Desk, DESKS } from '@oriel/contract/roles'
import { eq, gt, lte, or, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { deskPresence } from '../../db/schema/chat'
import { startInterval } from '../../lib/interval'
import { publishEvent } from '../../lib/realtime/publish'
import type { Stop } from '../../lib/startup'

const REFRESH_INTERVAL_MS = 20_000
// Presence is a lease between processes, so it uses the database's clock.
const LEASE_EXPIRY = sql`now() + interval '1 minute'`

export async function listOnlineDesks({ database }: Context): Promise<Desk[]> {
  const rows = await database
    .selectDistinct({ desk: deskPresence.desk })
    .from(deskPresence)
    .where(gt(deskPresence.expiresAt, sql`now()`))
  return rows.map(({ desk }) => desk)
}

/** Replaces this process's rows, and publishes each desk that went online or offline. */
function writePresence(context: Context, processId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, hub } = context
    await acquireTransactionLock(database, 'desk-presence')
    const previousRows = await database.select().from(deskPresence)
    await database
      .delete(deskPresence)
      .where(or(eq(deskPresence.processId, processId), lte(deskPresence.expiresAt, sql`now()`)))
    for (const desk of DESKS) {
      if (!hub.hasConnections(`desk:${desk}`)) continue
      await database.insert(deskPresence).values({ processId, desk, expiresAt: LEASE_EXPIRY })
    }
    const onlineDesks = await listOnlineDesks(context)
    for (const desk of DESKS) {
      const isOnline = onlineDesks.includes(desk)
      if (isOnline === previousRows.some((row) => row.desk === desk)) continue
      await publishEvent(database, ['tower'], { type: 'desk.presence', desk, isOnline })
    }
  })
}

export function startPresenceTracking(context: Context): Stop {
  const { hub, logger } = context
  const processId = randomUUID()
  let writeChain = Promise.resolve()

  function queueWrite(): Promise<void> {
    writeChain = writeChain
      .then(() => writePresence(context, processId))
      .catch((error: unknown) => logger.warn({ err: error }, 'writing desk presence failed'))
    return writeChain
  }

  hub.onConnectionChange(({ viewer }) => {
    if (viewer.staffDesk) void queueWrite()
  })
  const stopRefreshing = startInterval(queueWrite, REFRESH_INTERVAL_MS, logger)
  return async () => {
    await stopRefreshing()
    await queueWrite()
  }
}
