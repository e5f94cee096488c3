import { randomUUID } from 'node:crypto'

import type { AuditChanges } from '@oriel/contract/audit/schemas'
import type { Locale } from '@oriel/contract/fields'
import type { ImportEffects, ImportRow, RowValues } from '@oriel/contract/imports/schemas'
import type { UserRole } from '@oriel/contract/roles'
import { userIdentitySchema } from '@oriel/contract/team/schemas'
import { and, eq, isNull, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { isAnyId } from '../../db/queries'
import { companies, users } from '../../db/schema/people'
import { getAuditChanges } from '../audit/recordAuditEntry'
import { mapInBatches } from './batches'
import { acceptRow, hasChanges, indexByMatchKey, refuseRow } from './plannedRows'
import { validateValue } from './reading/cellParsers'
import { getMatchKey } from './reading/cells'
import type { ParsedRow } from './reading/parseRows'

type UserFields = { id: string; name: string; email: string; role: UserRole; locale: Locale }

type StoredUser = UserFields & { companyId: string | null; hasSignedIn: boolean; hasLeft: boolean }

export type UserWrite = UserFields & { companyId: string; isNew: boolean; changes: AuditChanges }

export type PeoplePlan = {
  kind: 'people'
  rows: ImportRow[]
  effects: ImportEffects
  users: UserWrite[]
}

type Directory = {
  companiesByKey: Map<string, { id: string; name: string; archivedAt: string | null }>
  /** Only the users whose address is in the file. */
  usersByEmail: Map<string, StoredUser>
}

type PlannedRow = { row: ImportRow; write?: UserWrite }

const REQUIRED_FIELDS = ['name', 'email', 'companyName'] as const

async function loadDirectory({ database }: Context, parsedRows: ParsedRow[]): Promise<Directory> {
  const companyRows = await database
    .select({ id: companies.id, name: companies.name, archivedAt: companies.archivedAt })
    .from(companies)
  const emails = parsedRows.flatMap(({ values }) => values.email ?? [])
  // Leavers come first, so that an active user who has taken over an address replaces them.
  const { rows } = await database.execute<StoredUser>(sql`
    select id, name, coalesce(former_email, email) as email, role, locale, company_id as "companyId",
      email_verified as "hasSignedIn", deactivated_at is not null as "hasLeft"
    from users where coalesce(former_email, email) = any(${sql.param(emails)}::text[])
    order by "hasLeft" desc`)
  return {
    companiesByKey: indexByMatchKey(companyRows, ({ name }) => name),
    usersByEmail: new Map(rows.map((user) => [user.email, user]))
  }
}

/** Beside a first or last name, the column "Name" can hold the other part or the full name. */
function mergeNameParts({ name = '', firstName, lastName, ...values }: RowValues): RowValues {
  const omitIfInName = (part = ''): string =>
    ` ${name.replace(',', '')} `.includes(` ${part} `) ? '' : part
  const parts = [omitIfInName(firstName), name, omitIfInName(lastName)]
  return { ...values, name: parts.filter(Boolean).join(' ') }
}

function findEmailConflict(owner: StoredUser, companyId: string): string | undefined {
  if (owner.hasLeft) return 'email_of_leaver'
  if (owner.role === 'staff') return 'email_of_staff'
  return owner.companyId === companyId ? undefined : 'email_of_other_company'
}

function planUpdate(row: ParsedRow, user: StoredUser, companyId: string): PlannedRow {
  const conflict = findEmailConflict(user, companyId)
  if (conflict) return { row: refuseRow(row, [{ field: 'email', code: conflict }]) }

  const { name = user.name, role = user.role, locale = user.locale } = row.values
  // After the first sign-in, the language is the user's own setting.
  const fields = { name, role, locale: user.hasSignedIn ? user.locale : locale }
  const changes = getAuditChanges(user, fields)
  const write = { ...fields, id: user.id, email: user.email, companyId, isNew: false, changes }
  return { row: acceptRow(row, false, changes), write: hasChanges(changes) ? write : undefined }
}

function planRow(directory: Directory, defaultLocale: Locale, row: ParsedRow): PlannedRow {
  if (row.problems.length > 0) return { row: refuseRow(row, row.problems) }
  const { name, email, companyName, role = 'member', locale = defaultLocale } = row.values
  if (!name || !email || !companyName) {
    const emptyFields = REQUIRED_FIELDS.filter((field) => !row.values[field])
    const problems = emptyFields.map((field) => ({ field, code: 'empty_cell' }))
    return { row: refuseRow(row, problems) }
  }
  const fullName = validateValue(userIdentitySchema.shape.name, name)
  if ('error' in fullName) return { row: refuseRow(row, [{ field: 'name', code: fullName.error }]) }
  const company = directory.companiesByKey.get(getMatchKey(companyName))
  if (!company || company.archivedAt) {
    const code = company ? 'former_company' : 'unknown_company'
    return { row: refuseRow(row, [{ field: 'companyName', code }]) }
  }

  const user = directory.usersByEmail.get(email)
  if (user) return planUpdate(row, user, company.id)
  const changes = {
    email: { from: null, to: email },
    role: { from: null, to: role },
    companyName: { from: null, to: company.name }
  }
  const fields = { id: randomUUID(), name, email, role, locale, companyId: company.id }
  return { row: acceptRow(row, true, {}), write: { ...fields, isNew: true, changes } }
}

/** Returns the ids of the companies in `writes` that have an admin once `writes` are applied. */
async function getCompanyIdsWithAdmin(
  { database }: Context,
  writes: UserWrite[]
): Promise<Set<string | null>> {
  const companyIds = [...new Set(writes.map(({ companyId }) => companyId))]
  const storedAdmins = await database
    .select({ id: users.id, companyId: users.companyId })
    .from(users)
    .where(
      and(
        isAnyId(users.companyId, companyIds),
        eq(users.role, 'admin'),
        isNull(users.deactivatedAt)
      )
    )
  const updatedIds = new Set(writes.filter(({ isNew }) => !isNew).map(({ id }) => id))
  const admins = [
    ...storedAdmins.filter(({ id }) => !updatedIds.has(id)),
    ...writes.filter(({ role }) => role === 'admin')
  ]
  return new Set(admins.map(({ companyId }) => companyId))
}

export async function planPeople(
  context: Context,
  parsedRows: ParsedRow[],
  defaultLocale: Locale
): Promise<PeoplePlan> {
  const directory = await loadDirectory(context, parsedRows)
  const plannedRows = await mapInBatches(parsedRows, (row) =>
    planRow(directory, defaultLocale, { ...row, values: mergeNameParts(row.values) })
  )
  const writes = plannedRows.map(({ write }) => write).filter((write) => write !== undefined)

  // Judged on the whole file, so that one row can demote an admin whom a later row replaces.
  const companyIdsWithAdmin = await getCompanyIdsWithAdmin(context, writes)
  const lacksAdmin = ({ companyId }: UserWrite): boolean => !companyIdsWithAdmin.has(companyId)
  const rows = plannedRows.map(({ row, write }) =>
    write?.changes.role?.from === 'admin' && lacksAdmin(write)
      ? refuseRow(row, [{ field: 'role', code: 'removes_last_admin' }])
      : row
  )
  const companyIdsWithoutAdmin = new Set(
    writes.filter(lacksAdmin).map(({ companyId }) => companyId)
  )
  const effects = { companiesWithoutAdminCount: companyIdsWithoutAdmin.size }
  return { kind: 'people', rows, effects, users: writes }
}
