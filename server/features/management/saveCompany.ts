import { randomUUID } from 'node:crypto'

import {
  type AccessRule,
  type CompanyChanges,
  type CompanyDetail,
  managementErrors,
  type NewCompany
} from '@oriel/contract/management/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isCreateRetry } from '../../db/queries'
import { accessRules } from '../../db/schema/office'
import { companies } from '../../db/schema/people'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { publishTeamChange } from '../team/users'
import { publishOfficeChange, type UniqueField, writeUniqueField } from './changes'
import { getCompany, lockCompanyOrNotFound } from './companies'

/** A new company can enter its own floor at any hour. Management grants the other zones. */
export const DEFAULT_COMPANY_ACCESS: AccessRule[] = [
  { zone: 'floor', isGranted: true, opensAt: '00:00', closesAt: '00:00' }
]

const COMPANY_NAME: UniqueField = {
  constraintName: 'companies_active_name',
  field: 'name',
  error: managementErrors.company_name_taken
}

export function createCompany(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...fields }: NewCompany
): Promise<CompanyDetail> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    if (await isCreateRetry(database, companies, { id, userId: viewer.userId })) {
      return getCompany(context, viewer, id)
    }
    await writeUniqueField(
      COMPANY_NAME,
      database.insert(companies).values({ ...fields, id, createdBy: viewer.userId })
    )
    await database
      .insert(accessRules)
      .values(DEFAULT_COMPANY_ACCESS.map((rule) => ({ ...rule, companyId: id })))
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'company',
      entityId: id,
      action: 'created',
      label: fields.name
    })
    await publishOfficeChange(context, [])
    return getCompany(context, viewer, id)
  })
}

/** A company that has moved out stays editable, because its last invoices need its new address. */
export function updateCompany(
  context: Context,
  viewer: Viewer,
  companyId: string,
  input: CompanyChanges
): Promise<CompanyDetail> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const before = await lockCompanyOrNotFound(context, companyId)
    const changes = getAuditChanges(before, input)
    if (Object.keys(changes).length === 0) return getCompany(context, viewer, companyId)

    await writeUniqueField(
      COMPANY_NAME,
      database.update(companies).set(input).where(eq(companies.id, companyId))
    )
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'company',
      entityId: companyId,
      action: 'updated',
      label: input.name ?? before.name,
      changes
    })
    await publishOfficeChange(context, [companyId])
    if (changes.name) {
      await publishEvent(database, [`company:${companyId}`], { type: 'user.updated' })
      await publishTeamChange(context, companyId)
    }
    return getCompany(context, viewer, companyId)
  })
}
