import { randomUUID } from 'node:crypto'

import { ApiError, assertNoFieldErrors, commonErrors } from '@oriel/contract/errors'
import { ASSIGNABLE_ROLES, validateUserRole } from '@oriel/contract/team/rules'
import type { NewUser, User, UserDetail } from '@oriel/contract/team/schemas'

import { type Context, runInTransaction } from '../../context'
import { isCreateRetry } from '../../db/queries'
import { users } from '../../db/schema/people'
import { consumeRateLimit } from '../../lib/rateLimit'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { lockReferencedCompany } from '../management/companies'
import { notifyUsers } from '../notifications/notifyUsers'
import { listCompanyAdminIds } from '../people/people'
import { reserveEmail } from './emailAddresses'
import { NEW_ADDRESSES_PER_USER } from './limits'
import { getUserAddedText } from './texts'
import { getUser, publishTeamChange } from './users'
import { welcomeMailJob } from './welcomeMail'

export function getUserAddedCollapseKey(userId: string): string {
  return `user-added:${userId}`
}

function assertCanCreate(viewer: Viewer, user: NewUser): void {
  if (!ASSIGNABLE_ROLES[viewer.accessRole].includes(user.role)) {
    throw new ApiError(commonErrors.forbidden)
  }
  if (viewer.companyId && user.companyId !== viewer.companyId) {
    throw new ApiError(commonErrors.not_found)
  }
  assertNoFieldErrors(validateUserRole(user))
}

/** Notifies a company's admins about a colleague whom staff added. */
async function notifyAdmins(context: Context, viewer: Viewer, user: User): Promise<void> {
  if (!viewer.staffDesk || !user.companyId) return
  const adminIds = await listCompanyAdminIds(context, user.companyId)
  await notifyUsers(context, [
    {
      userIds: adminIds.filter((adminId) => adminId !== user.id),
      kind: 'team',
      text: getUserAddedText(user),
      path: `/people/${user.id}`,
      collapseKey: getUserAddedCollapseKey(user.id)
    }
  ])
}

export async function createUser(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), locale = viewer.locale, ...input }: NewUser
): Promise<UserDetail> {
  const fields = { ...input, id, locale, companyId: input.companyId ?? viewer.companyId }
  assertCanCreate(viewer, fields)
  // Outside the transaction, so that a refused address counts too.
  await consumeRateLimit(context, NEW_ADDRESSES_PER_USER, viewer.userId)

  return runInTransaction(context, async (context) => {
    const { database, clock, jobs } = context
    if (await isCreateRetry(database, users, { id, userId: viewer.userId })) {
      return getUser(context, viewer, id)
    }
    if (fields.companyId) await lockReferencedCompany(context, fields.companyId)
    await reserveEmail(context, viewer, fields.email)
    const createdAt = new Date(clock.now())
    await database
      .insert(users)
      .values({ ...fields, createdBy: viewer.userId, createdAt, updatedAt: createdAt })

    const user = await getUser(context, viewer, id)
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'user',
      entityId: id,
      action: 'created',
      label: user.name,
      changes: {
        email: { from: null, to: user.email },
        role: { from: null, to: user.role },
        ...(user.staffDesk
          ? { staffDesk: { from: null, to: user.staffDesk } }
          : { companyName: { from: null, to: user.companyName } })
      }
    })
    await jobs.enqueue(database, welcomeMailJob, [{ userId: id }])
    await notifyAdmins(context, viewer, user)
    await publishTeamChange(context, user.companyId)
    return user
  })
}
