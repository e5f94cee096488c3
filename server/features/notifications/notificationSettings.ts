import type { NotificationKind, NotificationSettings } from '@oriel/contract/notifications/schemas'
import { and, eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { mutedNotificationKinds as mutedKinds } from '../../db/schema/notifications'
import { listPushPlatforms } from '../../lib/push/pushSenders'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'

export async function getNotificationSettings(
  { database, pushSenders }: Context,
  viewer: Viewer
): Promise<NotificationSettings> {
  const rows = await database
    .select({ kind: mutedKinds.kind })
    .from(mutedKinds)
    .where(eq(mutedKinds.userId, viewer.userId))
    .orderBy(mutedKinds.kind)
  return { mutedKinds: rows.map(({ kind }) => kind), pushPlatforms: listPushPlatforms(pushSenders) }
}

export function setNotificationSetting(
  context: Context,
  { userId }: Viewer,
  { kind, isMuted }: { kind: NotificationKind; isMuted: boolean }
): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    if (isMuted) {
      await database.insert(mutedKinds).values({ userId, kind }).onConflictDoNothing()
    } else {
      await database
        .delete(mutedKinds)
        .where(and(eq(mutedKinds.userId, userId), eq(mutedKinds.kind, kind)))
    }
    await publishEvent(database, [`user:${userId}`], { type: 'notifications.updated' })
  })
}
