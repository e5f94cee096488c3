import { ApiError } from '@oriel/contract/errors'
import { getImportStage } from '@oriel/contract/imports/rules'
import { type ImportDetail, importErrors, type ImportKind } from '@oriel/contract/imports/schemas'
import { and, eq, isNull, type SQL, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isConstraintViolation } from '../../db/errors'
import { acquireTransactionLock } from '../../db/queries'
import { imports } from '../../db/schema/imports'
import { companies } from '../../db/schema/people'
import type { Job } from '../../lib/jobQueue'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { lockFloorCount } from '../management/towerSettings'
import { lockUnits } from '../office/unitRows'
import type { ImportRun } from './importRun'
import {
  deleteImportRows,
  loadSheetRows,
  type Plan,
  planImport,
  replaceImportRows
} from './preview'
import { getImport, lockImport, type StoredImport } from './queries'
import { writeCompanies } from './writeCompanies'
import { writePeople } from './writePeople'

type JobData = { importId: string; actorId: string }

function getApplyingFilter(importId: string): SQL | undefined {
  return and(eq(imports.id, importId), eq(imports.status, 'applying'))
}

async function updateApplyingImport(
  { database }: Context,
  importId: string,
  values: Partial<StoredImport>
): Promise<void> {
  await database.update(imports).set(values).where(getApplyingFilter(importId))
}

/** Takes the locks that management's own operations take, in their order. */
async function lockDirectory(context: Context, kind: ImportKind): Promise<void> {
  await context.database
    .select({ id: companies.id })
    .from(companies)
    .where(isNull(companies.archivedAt))
    .orderBy(companies.id)
    .for('no key update')
  if (kind === 'people') return
  await lockUnits(context, sql`true`)
  await lockFloorCount(context)
}

/** `poolContext` is outside the import's transaction, so progress is visible before the commit. */
function createProgressReporter(
  poolContext: Context,
  importId: string,
  plan: Plan
): ImportRun['reportProgress'] {
  const totalCount =
    plan.kind === 'people' ? plan.users.length : plan.companies.length + plan.units.length
  let writtenCount = 0
  return (recordCount) => {
    writtenCount += recordCount
    const progressPercent = Math.floor((100 * writtenCount) / totalCount)
    return updateApplyingImport(poolContext, importId, { progressPercent })
  }
}

function applyImport(poolContext: Context, { importId, actorId }: JobData): Promise<void> {
  return runInTransaction(poolContext, async (context) => {
    const { database, clock } = context
    // A lock on the import's row would block the progress updates.
    await acquireTransactionLock(database, `import:${importId}`)
    const [stored] = await database.select().from(imports).where(getApplyingFilter(importId))
    if (!stored) return

    await lockDirectory(context, stored.kind)
    const plan = await planImport(context, stored, await loadSheetRows(context, importId))
    const { preview } = plan
    if (preview.hash !== stored.preview.hash) {
      await replaceImportRows(context, importId, plan)
      await updateApplyingImport(context, importId, {
        status: 'draft',
        failure: 'outdated',
        preview
      })
      return
    }

    const reportProgress = createProgressReporter(poolContext, importId, plan)
    const run = { importId, actorId, reportProgress }
    if (plan.kind === 'people') await writePeople(context, run, plan)
    else await writeCompanies(context, run, plan)
    await recordAuditEntry(context, {
      actorId,
      entity: 'import',
      entityId: importId,
      action: 'created',
      label: stored.fileName
    })
    await deleteImportRows(context, importId)
    // The columns' samples are personal data, like the rows.
    await updateApplyingImport(context, importId, {
      status: 'applied',
      appliedAt: clock.now(),
      columns: []
    })
  })
}

/** The job is retried only if the process ends or the failure cannot be stored. */
export const applyImportJob: Job<JobData> = {
  name: 'apply-import',
  async run(context, data) {
    try {
      await applyImport(context, data)
    } catch (error) {
      context.logger.error({ err: error, importId: data.importId }, 'import rolled back')
      await updateApplyingImport(context, data.importId, { status: 'draft', failure: 'error' })
    }
  }
}

/** Repeating the call for an import that has started changes nothing. */
export function startImport(
  context: Context,
  viewer: Viewer,
  importId: string,
  previewHash?: string
): Promise<ImportDetail> {
  return runInTransaction(context, async (context) => {
    const { database, jobs } = context
    const stored = await lockImport(context, importId)
    if (stored.status !== 'draft') return getImport(context, importId)
    if (previewHash && previewHash !== stored.preview.hash) {
      throw new ApiError(importErrors.import_preview_outdated)
    }
    const stage = getImportStage(stored)
    if (stage === 'unmatched' || stage === 'refused')
      throw new ApiError(importErrors.import_not_ready)

    try {
      await database
        .update(imports)
        .set({ status: 'applying', progressPercent: 0, failure: null })
        .where(eq(imports.id, importId))
    } catch (error) {
      const isOtherApplying = isConstraintViolation(error, 'imports_single_applying')
      throw isOtherApplying ? new ApiError(importErrors.import_in_progress) : error
    }
    await jobs.enqueue(database, applyImportJob, [{ importId, actorId: viewer.userId }])
    return getImport(context, importId)
  })
}
