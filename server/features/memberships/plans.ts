import { randomUUID } from 'node:crypto'

import type { AuditAction, AuditChanges } from '@oriel/contract/audit/schemas'
import { ApiError } from '@oriel/contract/errors'
import {
  membershipErrors,
  type MembershipPlan,
  type PlanInput
} from '@oriel/contract/memberships/schemas'
import { and, eq, isNull } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, getSingleRow, isCreateRetry } from '../../db/queries'
import { membershipPlans as plans } from '../../db/schema/memberships'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'

export function listPlans({ database }: Context, viewer: Viewer): Promise<MembershipPlan[]> {
  return database
    .select()
    .from(plans)
    .where(viewer.accessRole === 'management' ? undefined : isNull(plans.archivedAt))
    .orderBy(plans.monthlyCents, plans.name, plans.id)
}

export async function getOfferedPlan({ database }: Context, id: string): Promise<MembershipPlan> {
  const [plan] = await database
    .select()
    .from(plans)
    .where(and(eq(plans.id, id), isNull(plans.archivedAt)))
  if (!plan) throw new ApiError(membershipErrors.plan_unavailable)
  return plan
}

async function recordPlanChange(
  context: Context,
  viewer: Viewer,
  plan: MembershipPlan,
  entry: { action: AuditAction; changes?: AuditChanges }
): Promise<void> {
  await recordAuditEntry(context, {
    ...entry,
    actorId: viewer.userId,
    entity: 'plan',
    entityId: plan.id,
    label: plan.name
  })
  await publishEvent(context.database, ['tower'], { type: 'amenities.updated' })
}

export function createPlan(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...input }: PlanInput & { id?: string }
): Promise<MembershipPlan> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    if (await isCreateRetry(database, plans, { id, userId: viewer.userId })) {
      return getSingleRow(await database.select().from(plans).where(eq(plans.id, id)))
    }
    const values = { ...input, id, createdBy: viewer.userId }
    const plan = getSingleRow(await database.insert(plans).values(values).returning())
    await recordPlanChange(context, viewer, plan, { action: 'created' })
    return plan
  })
}

export function updatePlan(
  context: Context,
  viewer: Viewer,
  id: string,
  values: Partial<MembershipPlan>,
  action: AuditAction = 'updated'
): Promise<MembershipPlan> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const before: MembershipPlan = getRowOrNotFound(
      await database.select().from(plans).where(eq(plans.id, id)).for('no key update')
    )
    await database.update(plans).set(values).where(eq(plans.id, id))
    const after = { ...before, ...values }
    const changes = getAuditChanges(before, values)
    await recordPlanChange(context, viewer, after, { action, changes })
    return after
  })
}

export function setPlanArchived(
  context: Context,
  viewer: Viewer,
  id: string,
  isArchived: boolean
): Promise<MembershipPlan> {
  return isArchived
    ? updatePlan(context, viewer, id, { archivedAt: context.clock.now() }, 'archived')
    : updatePlan(context, viewer, id, { archivedAt: null }, 'restored')
}
