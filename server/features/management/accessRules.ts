import { ApiError, commonErrors } from '@oriel/contract/errors'
import { type AccessRuleInput, managementErrors } from '@oriel/contract/management/schemas'
import type { AccessZone } from '@oriel/contract/office/schemas'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { accessRules } from '../../db/schema/office'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { lockActiveUser, publishTeamChange } from '../team/users'
import { publishOfficeChange } from './changes'
import { lockCompanyOrNotFound } from './companies'

type RuleParams = { id: string; zone: AccessZone }
type RuleTarget = RuleParams & { ownerColumn: 'companyId' | 'userId'; ownerName: string }

/** A null `rule` deletes the stored one. The caller holds the owner's lock. */
async function replaceAccessRule(
  context: Context,
  viewer: Viewer,
  { id, zone, ownerColumn, ownerName }: RuleTarget,
  rule: AccessRuleInput | null
): Promise<void> {
  const { database } = context
  const { isGranted, opensAt, closesAt } = accessRules
  const [previousRule = null] = await database
    .delete(accessRules)
    .where(and(eq(accessRules[ownerColumn], id), eq(accessRules.zone, zone)))
    .returning({ isGranted, opensAt, closesAt })
  if (rule) await database.insert(accessRules).values({ ...rule, zone, [ownerColumn]: id })

  const changes = getAuditChanges({ [zone]: previousRule }, { [zone]: rule })
  if (Object.keys(changes).length === 0) return
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'access_rule',
    entityId: id,
    action: rule ? 'updated' : 'deleted',
    label: ownerName,
    changes
  })
}

export function setCompanyAccessRule(
  context: Context,
  viewer: Viewer,
  params: RuleParams,
  rule: AccessRuleInput
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const company = await lockCompanyOrNotFound(context, params.id)
    if (company.archivedAt) throw new ApiError(managementErrors.company_moved_out)
    const target: RuleTarget = { ...params, ownerColumn: 'companyId', ownerName: company.name }
    await replaceAccessRule(context, viewer, target, rule)
    await publishOfficeChange(context, [company.id])
  })
}

/** A null `rule` deletes the exception. */
export function setAccessException(
  context: Context,
  viewer: Viewer,
  params: RuleParams,
  rule: AccessRuleInput | null
): Promise<void> {
  return runInTransaction(context, async (context) => {
    const user = await lockActiveUser(context, viewer, params.id)
    // Access rules exist for tenants only.
    if (user.role === 'staff') throw new ApiError(commonErrors.not_found)
    const target: RuleTarget = { ...params, ownerColumn: 'userId', ownerName: user.name }
    await replaceAccessRule(context, viewer, target, rule)
    await publishEvent(context.database, [`user:${user.id}`], { type: 'office.updated' })
    await publishTeamChange(context, user.companyId)
  })
}
