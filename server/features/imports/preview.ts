import { createHash } from 'node:crypto'

import type { Locale } from '@oriel/contract/fields'
import type { ImportPreview } from '@oriel/contract/imports/schemas'
import { eq, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { importRows } from '../../db/schema/imports'
import { mapInBatches, splitIntoBatches } from './batches'
import { type CompaniesPlan, planCompanies } from './planCompanies'
import { type PeoplePlan, planPeople } from './planPeople'
import type { SheetRow } from './reading/cells'
import { parseRows, type TableLayout } from './reading/parseRows'

/** `rows[index]` is the outcome of `sheetRows[index]`. */
export type Plan = (CompaniesPlan | PeoplePlan) & { sheetRows: SheetRow[]; preview: ImportPreview }

async function buildPreview({ rows, effects }: CompaniesPlan | PeoplePlan): Promise<ImportPreview> {
  const hash = createHash('sha256').update(JSON.stringify(effects))
  const counts = { refused: 0, added: 0, changed: 0, unchanged: 0 }
  const causesByKey = new Map<string, ImportPreview['causes'][number]>()
  await mapInBatches(rows, (row) => {
    hash.update(JSON.stringify(row))
    counts[row.outcome]++
    for (const { field, code } of row.problems) {
      const key = `${field} ${code}`
      causesByKey.set(key, { field, code, rowCount: (causesByKey.get(key)?.rowCount ?? 0) + 1 })
    }
  })
  const causes = [...causesByKey.values()].sort((a, b) => b.rowCount - a.rowCount)
  return { hash: hash.digest('hex'), counts, causes, effects }
}

/** Compares the rows with the stored data, and writes nothing. Previewing and applying share it. */
export async function planImport(
  context: Context,
  options: TableLayout & { defaultLocale: Locale },
  sheetRows: SheetRow[]
): Promise<Plan> {
  const parsedRows = await parseRows(options, sheetRows)
  const plan =
    options.kind === 'people'
      ? await planPeople(context, parsedRows, options.defaultLocale)
      : await planCompanies(context, parsedRows, 'unitNumber' in options.mapping)
  return { ...plan, sheetRows, preview: await buildPreview(plan) }
}

export function loadSheetRows({ database }: Context, importId: string): Promise<SheetRow[]> {
  return database
    .select({ rowNumber: importRows.rowNumber, cells: importRows.cells })
    .from(importRows)
    .where(eq(importRows.importId, importId))
    .orderBy(importRows.rowNumber)
}

export async function deleteImportRows({ database }: Context, importId: string): Promise<void> {
  await database.delete(importRows).where(eq(importRows.importId, importId))
}

export async function replaceImportRows(
  context: Context,
  importId: string,
  plan: Plan
): Promise<void> {
  await deleteImportRows(context, importId)
  for (const indexes of splitIntoBatches([...plan.rows.keys()])) {
    const batch = indexes.map((index) => ({ ...plan.rows[index], ...plan.sheetRows[index] }))
    await context.database.execute(sql`
      insert into import_rows (import_id, row_number, cells, outcome, parsed_values, changes, problems)
      select ${importId}, item.* from jsonb_to_recordset(${JSON.stringify(batch)})
        as item(id integer, cells jsonb, outcome text, "values" jsonb, changes jsonb, problems jsonb)`)
  }
}
