import { ApiError, commonErrors, createFieldError } from '@oriel/contract/errors'
import {
  type Company,
  type CompanyDetail,
  managementErrors
} from '@oriel/contract/management/schemas'
import { and, eq, getTableColumns, isNotNull, isNull, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { accessRules, units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getOfficeAccessFilter } from '../office/access'

export type CompanyRow = typeof companies.$inferSelect

async function selectCompanies(
  { database }: Context,
  viewer: Viewer,
  filter: SQL
): Promise<Company[]> {
  const adminIds = database
    .select({ id: users.id })
    .from(users)
    .where(
      and(eq(users.companyId, companies.id), eq(users.role, 'admin'), isNull(users.deactivatedAt))
    )
    .orderBy(users.id)
  const unitNumbers = database
    .select({ unitNumber: units.unitNumber })
    .from(units)
    .where(eq(units.companyId, companies.id))
    .orderBy(units.level, units.unitNumber)
  const rows = await database
    .select({
      ...getTableColumns(companies),
      adminUserIds: sql<string[]>`array${adminIds}`,
      unitNumbers: sql<string[]>`array${unitNumbers}`
    })
    .from(companies)
    .where(and(getOfficeAccessFilter(viewer, companies.id), filter))
    .orderBy(sql`normalize_search_text(${companies.name})`, companies.id)
  const seesHiddenEmail = viewer.accessRole === 'admin' || viewer.accessRole === 'management'
  return rows.map((row) =>
    row.billingEmailHidden && !seesHiddenEmail ? { ...row, billingEmail: null } : row
  )
}

export function listCompanies(
  context: Context,
  viewer: Viewer,
  { isArchived }: { isArchived: boolean }
): Promise<Company[]> {
  const filter = isArchived ? isNotNull(companies.archivedAt) : isNull(companies.archivedAt)
  return selectCompanies(context, viewer, filter)
}

export async function getCompany(
  context: Context,
  viewer: Viewer,
  companyId: string
): Promise<CompanyDetail> {
  const { database } = context
  const isCurrentEmployee = and(eq(users.companyId, companyId), isNull(users.deactivatedAt))
  return {
    ...getRowOrNotFound(await selectCompanies(context, viewer, eq(companies.id, companyId))),
    peopleCount: await database.$count(users, isCurrentEmployee),
    accessRules: await database
      .select()
      .from(accessRules)
      .where(eq(accessRules.companyId, companyId))
      .orderBy(accessRules.zone)
  }
}

/**
 * Serializes the changes to a company's people, units, parking and access with each other and with
 * its move-out. Take this lock before a lock on any of those rows.
 */
export async function lockCompany(
  { database }: Context,
  companyId: string
): Promise<CompanyRow | undefined> {
  const [company] = await database
    .select()
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update')
  return company
}

/** `lockCompany` for an id from the request path. */
export async function lockCompanyOrNotFound(
  context: Context,
  companyId: string
): Promise<CompanyRow> {
  const company = await lockCompany(context, companyId)
  if (!company) throw new ApiError(commonErrors.not_found)
  return company
}

/** `lockCompany` for the `companyId` field of a request body. */
export async function lockReferencedCompany(
  context: Context,
  companyId: string
): Promise<CompanyRow> {
  const company = await lockCompany(context, companyId)
  if (company && !company.archivedAt) return company
  const errorCode = company ? managementErrors.company_moved_out.code : 'invalid'
  throw createFieldError('companyId', errorCode)
}

export async function findCompanyName(
  { database }: Context,
  companyId: string | null | undefined
): Promise<string | null> {
  if (!companyId) return null
  const [company] = await database
    .select({ name: companies.name })
    .from(companies)
    .where(eq(companies.id, companyId))
  return company?.name ?? null
}
