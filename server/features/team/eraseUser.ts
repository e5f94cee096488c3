import { ApiError } from '@oriel/contract/errors'
import { teamErrors } from '@oriel/contract/team/schemas'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { notifications } from '../../db/schema/notifications'
import { users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { deleteNotifications } from '../notifications/notifications'
import { getUserAddedCollapseKey } from './createUser'
import { getTombstoneEmail } from './emailAddresses'
import { listUserDataHooks } from './leavers'
import { redactAuditEntries } from './redactAuditEntries'
import { ERASED_USER_NAMES } from './texts'
import { lockUser, publishTeamChange } from './users'

/** The user row stays, without name or address, because other people's history refers to it. */
export function eraseUser(context: Context, viewer: Viewer, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    const user = await lockUser(context, viewer, userId)
    if (!user.deactivatedAt) throw new ApiError(teamErrors.user_active)
    if (user.erasedAt) return

    const erasedName = ERASED_USER_NAMES[viewer.locale]
    for (const hooks of listUserDataHooks(context)) await hooks.eraseData?.(context, userId)
    await deleteNotifications(
      context,
      eq(notifications.collapseKey, getUserAddedCollapseKey(userId))
    )
    await redactAuditEntries(context, user, erasedName)
    await database
      .update(users)
      .set({
        name: erasedName,
        email: getTombstoneEmail(userId),
        formerEmail: null,
        erasedAt: clock.now()
      })
      .where(eq(users.id, userId))

    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'user',
      entityId: userId,
      action: 'erased',
      label: erasedName
    })
    await publishTeamChange(context, user.companyId)
  })
}
