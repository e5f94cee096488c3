import { idSchema, instantSchema } from '@oriel/contract/fields'
import type {
  ImportDetail,
  ImportRow,
  ImportSummary,
  RowFilter
} from '@oriel/contract/imports/schemas'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { and, count, eq, isNull, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getRowOrNotFound, getSingleRow } from '../../db/queries'
import { importedUsers, importRows, imports } from '../../db/schema/imports'
import { users } from '../../db/schema/people'

export type StoredImport = typeof imports.$inferSelect

export async function lockImport({ database }: Context, importId: string): Promise<StoredImport> {
  return getRowOrNotFound(
    await database.select().from(imports).where(eq(imports.id, importId)).for('no key update')
  )
}

export async function getImport({ database }: Context, importId: string): Promise<ImportDetail> {
  const stored = getRowOrNotFound(
    await database.select().from(imports).where(eq(imports.id, importId))
  )
  const { recipientCount, queuedCount, sentCount } = getSingleRow(
    await database
      .select({
        recipientCount: count(),
        queuedCount: count(importedUsers.welcomeMailQueuedAt),
        sentCount: count(users.welcomeMailSentAt)
      })
      .from(importedUsers)
      .innerJoin(users, eq(users.id, importedUsers.userId))
      .where(and(eq(importedUsers.importId, importId), isNull(users.deactivatedAt)))
  )
  const isSending = stored.isSendingWelcomeMails
  const waitingCount = recipientCount - queuedCount
  return { ...stored, welcomeMails: { isSending, recipientCount, waitingCount, sentCount } }
}

export async function listImports(
  { database }: Context,
  pageQuery: PageQuery
): Promise<Page<ImportSummary>> {
  const keyset = createKeyset(pageQuery, 'desc', [
    [imports.createdAt, instantSchema],
    [imports.id, idSchema]
  ])
  const rows = await database
    .select()
    .from(imports)
    .where(keyset.filter)
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.createdAt, row.id])
}

export async function listImportRows(
  { database }: Context,
  importId: string,
  { outcome, field, code, ...pageQuery }: PageQuery & RowFilter
): Promise<Page<ImportRow>> {
  getRowOrNotFound(
    await database.select({ id: imports.id }).from(imports).where(eq(imports.id, importId))
  )
  const { rowNumber, values, changes, problems } = importRows
  const keyset = createKeyset(pageQuery, 'asc', [[rowNumber, z.int32()]])
  const filter = and(
    eq(importRows.importId, importId),
    outcome && eq(importRows.outcome, outcome),
    field || code ? sql`${problems} @> ${JSON.stringify([{ field, code }])}` : undefined
  )
  const rows = await database
    .select({ id: rowNumber, outcome: importRows.outcome, values, changes, problems })
    .from(importRows)
    .where(and(filter, keyset.filter))
    .orderBy(...keyset.orderBy)
    .limit(keyset.limit)
  return keyset.toPage(rows, (row) => [row.id])
}
