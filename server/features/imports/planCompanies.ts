import { randomUUID } from 'node:crypto'

import type { AuditChanges } from '@oriel/contract/audit/schemas'
import {
  COMPANY_DETAIL_FIELDS,
  type ImportEffects,
  type ImportField,
  type ImportRow,
  type RowProblem,
  type RowValues,
  UNIT_DETAIL_FIELDS
} from '@oriel/contract/imports/schemas'
import { validateUnit } from '@oriel/contract/management/rules'
import { FLOOR_COUNT_RANGE } from '@oriel/contract/management/towerSettings'
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { units, verandas } from '../../db/schema/office'
import { companies } from '../../db/schema/people'
import { getAuditChanges } from '../audit/recordAuditEntry'
import type { UnitRow } from '../office/unitRows'
import { getTower } from '../tower/tower'
import { mapInBatches } from './batches'
import { acceptRow, hasChanges, indexByMatchKey, refuseRow } from './plannedRows'
import { getMatchKey } from './reading/cells'
import type { ParsedRow } from './reading/parseRows'

type StoredCompany = typeof companies.$inferSelect
type VerandaAreas = { coveredVerandaM2: number; openVerandaM2: number }
type StoredUnit = UnitRow & VerandaAreas & { companyName: string | null }
type CompanyDetailField = (typeof COMPANY_DETAIL_FIELDS)[number]
type Tenancy = Pick<StoredUnit, 'companyId' | 'companyName' | 'leaseStart' | 'leaseEnd'>

export type CompanyWrite = Pick<StoredCompany, 'id' | 'name' | CompanyDetailField> & {
  isNew: boolean
  changes: AuditChanges
  /** The row that first stated each detail. */
  sourceRowNumbers: Partial<Record<CompanyDetailField, number>>
}

export type UnitWrite = Pick<UnitRow, 'id' | 'unitNumber' | 'level' | 'areaM2'> &
  Tenancy &
  VerandaAreas & { isNew: boolean; changes: AuditChanges; before?: UnitRow }

export type CompaniesPlan = {
  kind: 'companies'
  rows: ImportRow[]
  effects: ImportEffects
  companies: CompanyWrite[]
  units: UnitWrite[]
}

/** The stored records by match key, and what the rows so far have made of them. */
type PlanState = {
  hasUnitColumn: boolean
  storedCompanies: Map<string, StoredCompany>
  storedUnits: Map<string, StoredUnit>
  plannedCompanies: Map<string, CompanyWrite>
  plannedUnits: UnitWrite[]
}

const NO_TENANCY: Tenancy = { companyId: null, companyName: null, leaseStart: null, leaseEnd: null }
const NO_DETAILS = { legalName: '', billingAddress: '', billingEmail: null, vatId: '' }

function findStoredUnit(state: PlanState, { unitNumber }: RowValues): StoredUnit | undefined {
  return unitNumber ? state.storedUnits.get(getMatchKey(unitNumber)) : undefined
}

/** Returns the company as earlier rows left it, as it is stored, or as a new one. */
function resolveCompany(state: PlanState, name: string): CompanyWrite {
  const key = getMatchKey(name)
  const planned = state.plannedCompanies.get(key)
  if (planned) return planned
  const stored = state.storedCompanies.get(key)
  const fields = stored ?? { ...NO_DETAILS, id: randomUUID(), name }
  return { ...fields, isNew: !stored, changes: {}, sourceRowNumbers: {} }
}

/** A row without a company keeps the tenant. A new tenant does not inherit the lease dates. */
function resolveTenancy(values: RowValues, before: Tenancy, company?: CompanyWrite): Tenancy {
  const keepsTenant = values.companyName === undefined || company?.id === before.companyId
  const tenancy = keepsTenant
    ? before
    : { ...NO_TENANCY, companyId: company?.id ?? null, companyName: company?.name ?? null }
  const { leaseStart = tenancy.leaseStart, leaseEnd = tenancy.leaseEnd } = values
  return { companyId: tenancy.companyId, companyName: tenancy.companyName, leaseStart, leaseEnd }
}

/** Returns undefined unless the row, with the stored unit, describes a complete unit. */
function resolveUnit(
  state: PlanState,
  values: RowValues,
  company?: CompanyWrite
): UnitWrite | undefined {
  const before = findStoredUnit(state, values)
  const { unitNumber, level = before?.level, areaM2 = before?.areaM2 } = values
  if (!unitNumber || level === undefined || areaM2 === undefined) return undefined
  const fields = {
    level,
    areaM2,
    coveredVerandaM2: values.coveredVerandaM2 ?? before?.coveredVerandaM2 ?? 0,
    openVerandaM2: values.openVerandaM2 ?? before?.openVerandaM2 ?? 0,
    ...resolveTenancy(values, before ?? NO_TENANCY, company)
  }
  if (!before) return { ...fields, id: randomUUID(), unitNumber, isNew: true, changes: {} }
  const { companyId: _companyId, ...changes } = getAuditChanges(before, fields)
  return { ...fields, id: before.id, unitNumber: before.unitNumber, isNew: false, changes, before }
}

function listRequiredFields(state: PlanState, values: RowValues, unit?: UnitWrite): ImportField[] {
  const hasAnyValue = (fields: readonly ImportField[]): boolean =>
    fields.some((field) => field in values)
  const hasCompanyDetails = hasAnyValue(COMPANY_DETAIL_FIELDS)
  if (!values.unitNumber) {
    // In a list of units, a name with nothing beside it is a subheading or a footnote.
    const isBareName = state.hasUnitColumn && !hasCompanyDetails
    const needsUnit = isBareName || hasAnyValue(UNIT_DETAIL_FIELDS)
    return needsUnit ? ['unitNumber'] : ['companyName']
  }
  const fields: ImportField[] = findStoredUnit(state, values) ? [] : ['level', 'areaM2']
  const hasLeaseWithoutTenant = !unit?.companyId && Boolean(values.leaseStart ?? values.leaseEnd)
  return hasCompanyDetails || hasLeaseWithoutTenant ? ['companyName', ...fields] : fields
}

function listCompanyProblems(
  state: PlanState,
  values: RowValues,
  company: CompanyWrite
): RowProblem[] {
  if (state.storedCompanies.get(getMatchKey(company.name))?.archivedAt) {
    return [{ field: 'companyName', code: 'former_company' }]
  }
  return COMPANY_DETAIL_FIELDS.flatMap((field) => {
    const otherRowNumber = company.sourceRowNumbers[field]
    const isConflict = otherRowNumber && field in values && values[field] !== company[field]
    return isConflict ? { field, code: 'conflicting_value', otherRowNumber } : []
  })
}

function listUnitProblems(unit: UnitWrite): RowProblem[] {
  if (unit.before?.archivedAt) return [{ field: 'unitNumber', code: 'archived_unit' }]
  // The import raises the tower's floor count to the highest level.
  const { leaseEnd: code } = validateUnit(unit, FLOOR_COUNT_RANGE.max)
  return code ? [{ field: 'leaseEnd', code }] : []
}

/** Copies the row's details to `company`, and returns the changes that they make. */
function mergeCompanyDetails(company: CompanyWrite, row: ParsedRow): AuditChanges {
  const changes: AuditChanges = {}
  for (const field of COMPANY_DETAIL_FIELDS) {
    const value = row.values[field]
    if (value === undefined) continue
    if (!company.isNew && value !== company[field])
      changes[field] = { from: company[field], to: value }
    company[field] = value
    company.sourceRowNumbers[field] ??= row.id
  }
  Object.assign(company.changes, changes)
  return changes
}

function planRow(state: PlanState, row: ParsedRow): ImportRow {
  if (row.problems.length > 0) return refuseRow(row, row.problems)
  const { values } = row
  const company = values.companyName ? resolveCompany(state, values.companyName) : undefined
  const unit = resolveUnit(state, values, company)
  const problems = [
    ...listRequiredFields(state, values, unit)
      .filter((field) => values[field] === undefined || values[field] === null)
      .map((field) => ({ field, code: 'empty_cell' })),
    ...(company ? listCompanyProblems(state, values, company) : []),
    ...(unit ? listUnitProblems(unit) : [])
  ]
  if (problems.length > 0) return refuseRow(row, problems)

  const addsUnit = unit?.isNew ?? false
  if (unit) state.plannedUnits.push(unit)
  if (!company) return acceptRow(row, addsUnit, { ...unit?.changes })

  const companyKey = getMatchKey(company.name)
  const addsCompany = company.isNew && !state.plannedCompanies.has(companyKey)
  state.plannedCompanies.set(companyKey, company)
  const changes = { ...unit?.changes, ...mergeCompanyDetails(company, row) }
  return acceptRow(row, addsUnit || addsCompany, changes)
}

function needsWrite({ isNew, changes }: CompanyWrite | UnitWrite): boolean {
  return isNew || hasChanges(changes)
}

function sumVerandaArea(type: typeof verandas.$inferSelect.type): SQL<number> {
  return sql`(select coalesce(sum(${verandas.areaM2}), 0) from ${verandas}
    where ${verandas.unitId} = ${units.id} and ${verandas.type} = ${type})`.mapWith(Number)
}

export async function planCompanies(
  context: Context,
  parsedRows: ParsedRow[],
  hasUnitColumn: boolean
): Promise<CompaniesPlan> {
  const { database } = context
  const { floorCount } = await getTower(context)
  const unitRows = await database
    .select({
      ...getTableColumns(units),
      companyName: companies.name,
      coveredVerandaM2: sumVerandaArea('covered'),
      openVerandaM2: sumVerandaArea('open')
    })
    .from(units)
    .leftJoin(companies, eq(companies.id, units.companyId))
  const state: PlanState = {
    hasUnitColumn,
    storedCompanies: indexByMatchKey(await database.select().from(companies), ({ name }) => name),
    storedUnits: indexByMatchKey(unitRows, ({ unitNumber }) => unitNumber),
    plannedCompanies: new Map(),
    plannedUnits: []
  }
  const rows = await mapInBatches(parsedRows, (row) => planRow(state, row))

  const companyWrites = [...state.plannedCompanies.values()].filter(needsWrite)
  const unitWrites = state.plannedUnits.filter(needsWrite)
  const topLevel = unitWrites.reduce((highest, { level }) => Math.max(highest, level), 0)
  const effects = {
    newCompanyCount: companyWrites.filter(({ isNew }) => isNew).length,
    newUnitCount: unitWrites.filter(({ isNew }) => isNew).length,
    newFloorCount: topLevel > floorCount ? topLevel : undefined
  }
  return { kind: 'companies', rows, effects, companies: companyWrites, units: unitWrites }
}
