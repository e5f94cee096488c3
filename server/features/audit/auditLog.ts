import { AUDIT_USER_FIELDS, type AuditEntry, type AuditFilter } from '@oriel/contract/audit/schemas'
import { idSchema, instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, eq, getTableColumns, or, type SQL } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText, isAnyId } from '../../db/queries'
import { auditEntries } from '../../db/schema/audit'
import { users } from '../../db/schema/people'
import { getUserSearchFilter } from '../team/users'

const MAX_SEARCH_WORDS = 8

/** Actor ids are selected first, because a subquery inside OR would prevent the use of indexes. */
async function getWordFilter({ database }: Context, word: string): Promise<SQL | undefined> {
  const actors = await database
    .select({ id: users.id })
    .from(users)
    .where(and(getUserSearchFilter(word), containsText(users.name, word)))
  const actorIds = actors.map(({ id }) => id)
  return or(containsText(auditEntries.label, word), isAnyId(auditEntries.actorId, actorIds))
}

/** Each word must occur in the entry's label or in its actor's name. */
async function getSearchFilter(context: Context, search: string): Promise<SQL | undefined> {
  const filters: (SQL | undefined)[] = []
  for (const word of search.split(/\s+/, MAX_SEARCH_WORDS)) {
    filters.push(await getWordFilter(context, word))
  }
  return and(...filters)
}

function isId(value: unknown): value is string {
  return idSchema.safeParse(value).success
}

/** Names are resolved on each read, so an erased user's name is never returned. */
async function resolveUserFields(
  { database }: Context,
  entries: AuditEntry[]
): Promise<AuditEntry[]> {
  const userIds = entries
    .flatMap(({ changes }) => AUDIT_USER_FIELDS.flatMap((field) => changes[field] ?? []))
    .flatMap(({ from, to }) => [from, to])
    .filter(isId)
  if (userIds.length === 0) return entries
  const userRows = await database
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(isAnyId(users.id, userIds))
  const namesById = new Map<unknown, string>(userRows.map(({ id, name }) => [id, name]))
  const getName = (id: unknown): string | null => namesById.get(id) ?? null
  return entries.map((entry) => {
    const changes = { ...entry.changes }
    for (const field of AUDIT_USER_FIELDS) {
      const change = changes[field]
      if (change) changes[field] = { from: getName(change.from), to: getName(change.to) }
    }
    return { ...entry, changes }
  })
}

export async function listAuditEntries(
  context: Context,
  { search, entity, entityId, actorId, ...pageQuery }: PageQuery & AuditFilter
): Promise<Page<AuditEntry>> {
  const keyset = createKeyset(pageQuery, 'desc', [
    [auditEntries.at, instantSchema],
    [auditEntries.id, z.int()]
  ])
  const filter = and(
    entity && eq(auditEntries.entity, entity),
    entityId ? eq(auditEntries.entityId, entityId) : undefined,
    actorId ? eq(auditEntries.actorId, actorId) : undefined,
    search ? await getSearchFilter(context, search) : undefined
  )
  const rows = await context.database
    .select({ ...getTableColumns(auditEntries), actorName: users.name })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .where(and(filter, keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(await resolveUserFields(context, rows), ({ at, id }) => [at, id])
}
