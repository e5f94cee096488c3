import { randomUUID } from 'node:crypto'
import { isDeepStrictEqual } from 'node:util'

import { ApiError, assertNoFieldErrors } from '@oriel/contract/errors'
import { validateMapping } from '@oriel/contract/imports/rules'
import {
  IMPORT_DRAFT_RETENTION_DAYS,
  type ImportColumn,
  type ImportDetail,
  importErrors,
  type ImportKind,
  type NewImport,
  type ReadOptions
} from '@oriel/contract/imports/schemas'
import { addMinutes } from '@oriel/contract/time'
import { and, eq, lt, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction, type UserDataHooks } from '../../context'
import { isCreateRetry } from '../../db/queries'
import { imports } from '../../db/schema/imports'
import type { Job } from '../../lib/jobQueue'
import type { Viewer } from '../../lib/viewer'
import { loadSheetRows, planImport, replaceImportRows } from './preview'
import { getImport, lockImport, type StoredImport } from './queries'
import { matchColumns } from './reading/headers'
import { readTable } from './reading/readTable'

function deleteDrafts({ database }: Context, filter: SQL): Promise<StoredImport[]> {
  return database
    .delete(imports)
    .where(and(eq(imports.status, 'draft'), filter))
    .returning()
}

async function lockDraft(context: Context, importId: string): Promise<StoredImport> {
  const stored = await lockImport(context, importId)
  if (stored.status !== 'draft') throw new ApiError(importErrors.import_not_draft)
  return stored
}

function getInitialReadOptions(
  kind: ImportKind,
  columns: ImportColumn[],
  replaced: StoredImport | undefined
): ReadOptions {
  const titles = columns.map(({ title }) => title)
  const replacedTitles = replaced?.columns.map(({ title }) => title)
  if (replaced?.kind === kind && isDeepStrictEqual(replacedTitles, titles)) {
    const { mapping, decimalSeparator, dateOrder } = replaced
    return { mapping, decimalSeparator, dateOrder }
  }
  return { mapping: matchColumns(kind, titles), decimalSeparator: null, dateOrder: null }
}

export async function createImport(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), kind, fileName, replacesId }: NewImport,
  content: Buffer
): Promise<ImportDetail> {
  const { rows, ...table } = await readTable(kind, content)
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    if (await isCreateRetry(database, imports, { id, userId: viewer.userId })) {
      return getImport(context, id)
    }
    const [replaced] = replacesId ? await deleteDrafts(context, eq(imports.id, replacesId)) : []
    const readOptions = getInitialReadOptions(kind, table.columns, replaced)
    const options = { ...table, ...readOptions, kind, defaultLocale: viewer.locale }
    const plan = await planImport(context, options, rows)
    await database.insert(imports).values({
      ...options,
      id,
      fileName,
      rowCount: rows.length,
      preview: plan.preview,
      createdBy: viewer.userId,
      createdAt: clock.now()
    })
    await replaceImportRows(context, id, plan)
    return getImport(context, id)
  })
}

/** With empty `changes`, it checks the rows against the current data. */
export function updateImport(
  context: Context,
  importId: string,
  changes: Partial<ReadOptions>
): Promise<ImportDetail> {
  return runInTransaction(context, async (context) => {
    const draft = { ...(await lockDraft(context, importId)), ...changes }
    assertNoFieldErrors(validateMapping(draft.kind, draft.mapping, draft.columns.length))
    const plan = await planImport(context, draft, await loadSheetRows(context, importId))
    await replaceImportRows(context, importId, plan)
    await context.database
      .update(imports)
      .set({ ...changes, preview: plan.preview, failure: null })
      .where(eq(imports.id, importId))
    return getImport(context, importId)
  })
}

export function deleteImport(context: Context, importId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    await lockDraft(context, importId)
    await deleteDrafts(context, eq(imports.id, importId))
  })
}

export const deleteExpiredDraftsJob: Job = {
  name: 'delete-expired-import-drafts',
  cron: '40 * * * *',
  async run(context) {
    const cutoff = addMinutes(context.clock.now(), -IMPORT_DRAFT_RETENTION_DAYS * 24 * 60)
    await deleteDrafts(context, lt(imports.createdAt, cutoff))
  }
}

export const importUserData: UserDataHooks = {
  name: 'imports',
  /** Deletes the drafts that contain the user's address. An applied import has no rows. */
  async eraseData(context, userId) {
    const containsAddress = sql`${imports.id} in (
      select import_id from import_rows join users on users.id = ${userId}
      where strpos(lower(cells::text), coalesce(users.former_email, users.email)) > 0)`
    await deleteDrafts(context, containsAddress)
  }
}
