import { randomBytes, randomUUID } from 'node:crypto'

import { ApiError, commonErrors } from '@oriel/contract/errors'
import {
  type BillingMethod,
  type JoinInput,
  type Membership,
  membershipErrors,
  type MembershipPlan
} from '@oriel/contract/memberships/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { acquireTransactionLock } from '../../db/queries'
import { memberships, membershipTerms } from '../../db/schema/memberships'
import { getViewerCompanyId, type Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { notifyUsers } from '../notifications/notifyUsers'
import { listCompanyAdminIds, lockActiveViewer } from '../people/people'
import { getTowerDate } from '../tower/tower'
import { getOwnerFilter } from './access'
import { listBillingMethods } from './overview'
import { getOfferedPlan } from './plans'
import {
  assertStatus,
  getRecord,
  listRecords,
  lockOpenRecord,
  lockRecord,
  type MembershipRecord
} from './records'
import { getApprovalRequestText } from './texts'
import {
  APPROVALS_APP_PATH,
  cancelOpenCharge,
  closeMembership,
  findOpenCharge,
  finishWrite,
  getApprovalCollapseKey,
  getAuditLabel,
  updateMembership
} from './writes'

const PASS_TOKEN_BYTES = 16

type Selection = { plan: MembershipPlan; billing: BillingMethod }

/** Locks the user's membership. One whose end date has passed is closed and not returned. */
async function lockCurrentRecord(
  context: Context,
  viewer: Viewer
): Promise<MembershipRecord | undefined> {
  const record = await lockOpenRecord(context, viewer.userId)
  if (record?.status !== 'ended') return record
  await closeMembership(context, record)
  await finishWrite(context, record, null)
  return undefined
}

async function assertNoOpenPayment(context: Context, membershipId: string): Promise<void> {
  const charge = await findOpenCharge(context, membershipId)
  if (charge?.status === 'processing') throw new ApiError(membershipErrors.membership_payment_open)
}

async function createPendingMembership(
  context: Context,
  viewer: Viewer,
  id: string,
  { plan, billing }: Selection
): Promise<MembershipRecord> {
  const { database, clock } = context
  await database.insert(memberships).values({
    id,
    userId: viewer.userId,
    companyId: getViewerCompanyId(viewer),
    billing,
    passToken: randomBytes(PASS_TOKEN_BYTES).toString('hex'),
    requestedAt: clock.now()
  })
  await database.insert(membershipTerms).values({
    membershipId: id,
    startDate: await getTowerDate(context),
    planId: plan.id,
    monthlyCents: plan.monthlyCents
  })
  const record = await getRecord(context, id)
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'membership',
    entityId: id,
    action: 'created',
    label: getAuditLabel(record)
  })
  return finishWrite(context, record, viewer.userId)
}

async function updatePendingMembership(
  context: Context,
  record: MembershipRecord,
  { plan, billing }: Selection
): Promise<MembershipRecord> {
  await assertNoOpenPayment(context, record.id)
  await cancelOpenCharge(context, record.id)
  await updateMembership(context, record.id, { billing })
  await context.database
    .update(membershipTerms)
    .set({ planId: plan.id, monthlyCents: plan.monthlyCents })
    .where(eq(membershipTerms.membershipId, record.id))
  return finishWrite(context, record, record.userId)
}

async function requestApproval(context: Context, record: MembershipRecord): Promise<void> {
  const adminIds = await listCompanyAdminIds(context, record.companyId)
  await notifyUsers(context, [
    {
      userIds: adminIds.filter((adminId) => adminId !== record.userId),
      kind: 'membership',
      text: getApprovalRequestText(record),
      path: APPROVALS_APP_PATH,
      collapseKey: getApprovalCollapseKey(record.id)
    }
  ])
}

export function joinPlan(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), planId, billing }: JoinInput
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    await acquireTransactionLock(context.database, `create:${id}`)
    const [retried] = await listRecords(context, eq(memberships.id, id))
    if (retried?.userId === viewer.userId) return retried
    if (retried) throw new ApiError(commonErrors.id_conflict)

    await acquireTransactionLock(context.database, `membership-join:${viewer.userId}`)
    await lockActiveViewer(context, viewer)
    const current = await lockCurrentRecord(context, viewer)
    if (current && current.status !== 'pending') throw new ApiError(membershipErrors.already_member)
    if (current?.planId === planId && current.billing === billing) return current
    if (!listBillingMethods(context).includes(billing)) {
      throw new ApiError(membershipErrors.billing_method_unavailable)
    }

    const selection = { plan: await getOfferedPlan(context, planId), billing }
    const record = current
      ? await updatePendingMembership(context, current, selection)
      : await createPendingMembership(context, viewer, id, selection)
    if (billing === 'invoice') await requestApproval(context, record)
    return record
  })
}

export function withdrawMembership(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<Membership> {
  return runInTransaction(context, async (context) => {
    const record = await lockRecord(context, id, getOwnerFilter(viewer))
    if (record.endReason === 'withdrawn') return record
    assertStatus(record, 'pending')
    await assertNoOpenPayment(context, id)
    await closeMembership(context, record, 'withdrawn')
    return finishWrite(context, record, viewer.userId)
  })
}
