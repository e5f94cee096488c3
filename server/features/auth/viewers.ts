import { getAccessRole } from '@oriel/contract/roles'
import DataLoader from 'dataloader'
import { and, eq, gt, isNull, sql } from 'drizzle-orm'

import type { Database } from '../../db/connection'
import { getRowOrNotFound } from '../../db/queries'
import { sessions } from '../../db/schema/auth'
import { users } from '../../db/schema/people'
import type { SessionViewer, Viewer } from '../../lib/viewer'

/** Resolves to undefined if the session is revoked or expired, or its user is deactivated. */
export type SessionViewerLoader = (sessionId: string) => Promise<SessionViewer | undefined>

const viewerColumns = {
  userId: users.id,
  name: users.name,
  role: users.role,
  companyId: users.companyId,
  staffDesk: users.staffDesk,
  locale: users.locale
}

/** Builds the viewer of any user, to evaluate access rules on that user's behalf. */
export async function loadViewer(database: Database, userId: string): Promise<Viewer> {
  const rows = await database.select(viewerColumns).from(users).where(eq(users.id, userId))
  const user = getRowOrNotFound(rows)
  return { ...user, accessRole: getAccessRole(user) }
}

/** Lookups of one event-loop iteration share a query. Nothing is cached, so revocation is immediate. */
export function createSessionViewerLoader(database: Database): SessionViewerLoader {
  const statement = database
    .select({ ...viewerColumns, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.id} = any(${sql.placeholder('sessionIds')}::uuid[])`,
        gt(sessions.expiresAt, sql`now()`),
        isNull(users.deactivatedAt)
      )
    )
    .prepare('load_session_viewers')

  const loader = new DataLoader(
    async (sessionIds: readonly string[]) => {
      const rows = await statement.execute({ sessionIds })
      const viewers = new Map(
        rows.map((row) => [row.sessionId, { ...row, accessRole: getAccessRole(row) }])
      )
      return sessionIds.map((sessionId) => viewers.get(sessionId))
    },
    { cache: false, batchScheduleFn: setImmediate }
  )
  return (sessionId) => loader.load(sessionId)
}
