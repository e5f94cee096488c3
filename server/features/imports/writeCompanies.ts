import { VERANDA_TYPES } from '@oriel/contract/office/schemas'
import { sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { accessRules } from '../../db/schema/office'
import { tower } from '../../db/schema/tower'
import { publishEvent } from '../../lib/realtime/publish'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { publishOfficeChange } from '../management/changes'
import { DEFAULT_COMPANY_ACCESS } from '../management/saveCompany'
import { resetUnitTenancy } from '../management/tenancy'
import { getTower } from '../tower/tower'
import { splitIntoBatches } from './batches'
import { type ImportRun, recordAuditEntries } from './importRun'
import type { CompaniesPlan, CompanyWrite, UnitWrite } from './planCompanies'

async function writeFloorCount(
  context: Context,
  run: ImportRun,
  floorCount: number
): Promise<void> {
  const before = await getTower(context)
  await context.database.update(tower).set({ floorCount })
  await recordAuditEntry(context, {
    actorId: run.actorId,
    entity: 'tower',
    action: 'updated',
    label: before.name,
    changes: getAuditChanges(before, { floorCount })
  })
  await publishEvent(context.database, ['tower'], { type: 'tower.updated' })
}

async function upsertCompanies(
  context: Context,
  run: ImportRun,
  batch: CompanyWrite[]
): Promise<void> {
  const { database } = context
  await database.execute(sql`
    insert into companies (created_by, id, name, legal_name, billing_address, billing_email, vat_id)
    select ${run.actorId}, item.* from jsonb_to_recordset(${JSON.stringify(batch)}) as item(
      id uuid, name text, "legalName" text, "billingAddress" text, "billingEmail" text, "vatId" text)
    on conflict (id) do update set legal_name = excluded.legal_name, vat_id = excluded.vat_id,
      billing_address = excluded.billing_address, billing_email = excluded.billing_email`)
  const rules = batch
    .filter(({ isNew }) => isNew)
    .flatMap(({ id }) => DEFAULT_COMPANY_ACCESS.map((rule) => ({ ...rule, companyId: id })))
  if (rules.length > 0) await database.insert(accessRules).values(rules)
  await recordAuditEntries(context, run, 'company', batch, ({ name }) => name)
  const updatedIds = batch.filter(({ isNew }) => !isNew).map(({ id }) => id)
  await publishOfficeChange(context, updatedIds)
}

/** Replaces a unit's verandas of one type with a single one, if the file changes their total. */
async function replaceVerandas({ database }: Context, batch: UnitWrite[]): Promise<void> {
  const replacements = batch.flatMap((unit) =>
    VERANDA_TYPES.filter((type) => unit.isNew || `${type}VerandaM2` in unit.changes).map(
      (type) => ({
        unitId: unit.id,
        type,
        areaM2: unit[`${type}VerandaM2`]
      })
    )
  )
  await database.execute(sql`
    with replacement as (
      select * from jsonb_to_recordset(${JSON.stringify(replacements)})
        as item("unitId" uuid, type text, "areaM2" numeric)
    ), deleted as (
      delete from verandas where (unit_id, type) in (select "unitId", type from replacement)
    )
    insert into verandas (unit_id, type, area_m2) select * from replacement where "areaM2" > 0`)
}

async function upsertUnits(context: Context, run: ImportRun, batch: UnitWrite[]): Promise<void> {
  const { database, clock } = context
  await database.execute(sql`
    insert into units (created_by, status_updated_at,
      id, unit_number, level, area_m2, company_id, lease_start, lease_end)
    select ${run.actorId}, ${clock.now()}, item.* from jsonb_to_recordset(${JSON.stringify(batch)})
      as item(id uuid, "unitNumber" text, level integer, "areaM2" numeric, "companyId" uuid,
        "leaseStart" date, "leaseEnd" date)
    on conflict (id) do update set level = excluded.level, area_m2 = excluded.area_m2,
      company_id = excluded.company_id, lease_start = excluded.lease_start,
      lease_end = excluded.lease_end`)
  await replaceVerandas(context, batch)
  const reassignedUnits = batch.flatMap(({ before, companyId }) =>
    before && before.companyId !== companyId ? before : []
  )
  await resetUnitTenancy(context, reassignedUnits)
  await recordAuditEntries(context, run, 'unit', batch, ({ unitNumber }) => unitNumber)
  const tenantIds = batch.flatMap(({ before, companyId }) => [before?.companyId, companyId])
  await publishOfficeChange(context, tenantIds)
}

export async function writeCompanies(
  context: Context,
  run: ImportRun,
  plan: CompaniesPlan
): Promise<void> {
  const { newFloorCount } = plan.effects
  if (newFloorCount) await writeFloorCount(context, run, newFloorCount)
  for (const batch of splitIntoBatches(plan.companies)) {
    await upsertCompanies(context, run, batch)
    await run.reportProgress(batch.length)
  }
  for (const batch of splitIntoBatches(plan.units)) {
    await upsertUnits(context, run, batch)
    await run.reportProgress(batch.length)
  }
}
