import { ApiError } from '@oriel/contract/errors'
import { idSchema, textSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { getAccessRole } from '@oriel/contract/roles'
import {
  teamErrors,
  type User,
  type UserDetail,
  type UserFilter,
  type UserGroup
} from '@oriel/contract/team/schemas'
import { and, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { acquireTransactionLock, containsText, getRowOrNotFound } from '../../db/queries'
import { accessRules } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import type { Viewer } from '../../lib/viewer'
import { lockCompany } from '../management/companies'
import { getOfficeAccessFilter } from '../office/access'

/** The staff's counterpart of a company's row lock. */
export const STAFF_LOCK_KEY = 'staff'

const knownEmail = sql`coalesce(${users.formerEmail}, ${users.email})`

const userColumns = {
  ...getTableColumns(users),
  email: sql<string | null>`case when ${users.erasedAt} is null then ${knownEmail} end`,
  companyName: companies.name
}

const isActive = isNull(users.deactivatedAt)

const GROUP_FILTERS: Record<UserGroup, SQL | undefined> = {
  tenants: and(isActive, isNull(users.staffDesk)),
  staff: and(isActive, isNotNull(users.staffDesk)),
  former: and(isNotNull(users.deactivatedAt), isNull(users.erasedAt))
}

/** An admin sees the company's active users, staff all active users, and management everyone. */
function getUserAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.accessRole === 'management') return undefined
  return and(isActive, getOfficeAccessFilter(viewer, users.companyId))
}

/** Matches each word as a literal substring. The text is that of the `users_search` index. */
export function getUserSearchFilter(search: string): SQL | undefined {
  const indexedText = sql`${users.name} || ' ' || ${knownEmail}`
  return and(...search.split(/\s+/).map((word) => containsText(indexedText, word)))
}

export async function listUsers(
  { database }: Context,
  viewer: Viewer,
  { search, group, role, companyId, ...pageQuery }: PageQuery & UserFilter
): Promise<Page<User>> {
  const keyset = createKeyset(pageQuery, 'asc', [
    [users.name, textSchema(200)],
    [users.id, idSchema]
  ])
  const filter = and(
    getUserAccessFilter(viewer),
    group ? GROUP_FILTERS[group] : isActive,
    role && eq(users.role, role),
    companyId ? eq(users.companyId, companyId) : undefined,
    search ? getUserSearchFilter(search) : undefined
  )
  const rows = await database
    .select(userColumns)
    .from(users)
    .leftJoin(companies, eq(companies.id, users.companyId))
    .where(and(filter, keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.name, row.id])
}

async function isLastInRole({ database }: Context, user: User): Promise<boolean> {
  const role = getAccessRole(user)
  if (user.deactivatedAt || (role !== 'admin' && role !== 'management')) return false
  const hasSameRole = user.companyId
    ? and(eq(users.companyId, user.companyId), eq(users.role, 'admin'))
    : eq(users.staffDesk, 'management')
  return (await database.$count(users, and(isActive, hasSameRole))) === 1
}

export async function getUser(
  context: Context,
  viewer: Viewer,
  userId: string
): Promise<UserDetail> {
  const { database } = context
  const user = getRowOrNotFound(
    await database
      .select(userColumns)
      .from(users)
      .leftJoin(companies, eq(companies.id, users.companyId))
      .where(and(eq(users.id, userId), getUserAccessFilter(viewer)))
  )
  const accessExceptions = await database
    .select()
    .from(accessRules)
    .where(eq(accessRules.userId, userId))
    .orderBy(accessRules.zone)
  return { ...user, accessExceptions, isLastInRole: await isLastInRole(context, user) }
}

/** Locks the user's company, or the staff, and returns the user as read under that lock. */
export async function lockUser(
  context: Context,
  viewer: Viewer,
  userId: string
): Promise<UserDetail> {
  // A user's `companyId` never changes, so it can be read before the lock.
  const { companyId } = await getUser(context, viewer, userId)
  if (companyId) await lockCompany(context, companyId)
  else await acquireTransactionLock(context.database, STAFF_LOCK_KEY)
  return getUser(context, viewer, userId)
}

export async function lockActiveUser(
  context: Context,
  viewer: Viewer,
  userId: string
): Promise<UserDetail> {
  const user = await lockUser(context, viewer, userId)
  if (user.deactivatedAt) throw new ApiError(teamErrors.user_deactivated)
  return user
}

/** `user` must come from `lockUser`. */
export function assertNotLastInRole(user: UserDetail): void {
  if (!user.isLastInRole) return
  throw new ApiError(user.role === 'staff' ? teamErrors.last_manager : teamErrors.last_admin)
}

/** A null `companyId` means the staff. */
export async function publishTeamChange(
  { database }: Context,
  companyId: string | null
): Promise<void> {
  const topics: Topic[] = companyId ? ['staff', `company-admins:${companyId}`] : ['staff']
  await publishEvent(database, topics, { type: 'team.updated' })
}
