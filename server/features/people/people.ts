import { ApiError, commonErrors } from '@oriel/contract/errors'
import { idSchema, textSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import type { PeopleFilter, Person } from '@oriel/contract/people/routes'
import type { Desk } from '@oriel/contract/roles'
import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText } from '../../db/queries'
import { companies, users } from '../../db/schema/people'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

function getPeopleAccessFilter(viewer: Viewer): SQL | undefined {
  return viewer.role === 'staff' ? undefined : eq(users.companyId, getViewerCompanyId(viewer))
}

export async function listPeople(
  { database }: Context,
  viewer: Viewer,
  query: PageQuery & PeopleFilter
): Promise<Page<Person>> {
  const keyset = createKeyset(query, 'asc', [
    [users.name, textSchema(200)],
    [users.id, idSchema]
  ])
  const rows = await database
    .select({
      id: users.id,
      name: users.name,
      staffDesk: users.staffDesk,
      companyId: users.companyId,
      companyName: companies.name
    })
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(
      and(
        getPeopleAccessFilter(viewer),
        isNull(users.deactivatedAt),
        query.search ? containsText(users.name, query.search) : undefined,
        query.group && (query.group === 'staff' ? isNotNull : isNull)(users.staffDesk),
        query.desk && eq(users.staffDesk, query.desk),
        query.companyId ? eq(users.companyId, query.companyId) : undefined,
        keyset.filter
      )
    )
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.name, row.id])
}

/** Returns the ids of the active users that match `filter`, a condition on `users`. */
export async function listActiveUserIds(
  { database }: Context,
  filter: SQL | undefined
): Promise<string[]> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .where(and(filter, isNull(users.deactivatedAt)))
  return rows.map(({ id }) => id)
}

export function listCompanyAdminIds(context: Context, companyId: string): Promise<string[]> {
  return listActiveUserIds(context, and(eq(users.companyId, companyId), eq(users.role, 'admin')))
}

/** Returns the active staff of `desk`, or of management if `desk` has none. */
export async function listDeskRecipientIds(context: Context, desk: Desk): Promise<string[]> {
  const userIds = await listActiveUserIds(context, eq(users.staffDesk, desk))
  if (userIds.length > 0) return userIds
  return listActiveUserIds(context, eq(users.staffDesk, 'management'))
}

/**
 * Returns undefined unless the user is active. Call it before giving the user a holding: the share
 * lock makes a concurrent deactivation wait, so that it releases the new holding too.
 */
export async function lockUserIfActive(
  { database }: Context,
  userId: string
): Promise<Pick<Viewer, 'companyId' | 'role'> | undefined> {
  const [user] = await database
    .select({ companyId: users.companyId, role: users.role })
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.deactivatedAt)))
    .for('share')
  return user
}

/** `lockUserIfActive` for the caller, who may have been deactivated since authentication. */
export async function lockActiveViewer(context: Context, viewer: Viewer): Promise<void> {
  const user = await lockUserIfActive(context, viewer.userId)
  if (!user) throw new ApiError(commonErrors.unauthenticated)
}
