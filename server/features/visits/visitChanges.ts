import type { LocalizedNotificationText } from '@oriel/contract/notifications/schemas'
import type { Visit } from '@oriel/contract/visits/schemas'

import type { Context } from '../../context'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { type NewAuditEntry, recordAuditEntry } from '../audit/recordAuditEntry'
import { notifyUsers } from '../notifications/notifyUsers'
import { getVisitTopics, type VisitOwners } from './access'

/** Every notification that names a visitor has this key, by which erasure finds it. */
export function getVisitCollapseKey(visitId: string): string {
  return `visit:${visitId}`
}

export function publishVisitsUpdated(context: Context, changed: VisitOwners[]): Promise<void> {
  return publishEvent(context.database, changed.flatMap(getVisitTopics), { type: 'visits.updated' })
}

/** Audits and publishes a change. The entry outlives the retention period, so it omits the visitor. */
export async function recordVisitChange(
  context: Context,
  actor: Viewer,
  visit: Visit,
  change: Pick<NewAuditEntry, 'action' | 'changes'>
): Promise<void> {
  await recordAuditEntry(context, {
    ...change,
    actorId: actor.userId,
    entity: 'visit',
    entityId: visit.id,
    label: `${visit.companyName}, ${visit.date} ${visit.windowStart}`
  })
  await publishVisitsUpdated(context, [visit])
}

export function notifyAboutVisit(
  context: Context,
  userIds: string[],
  { id }: Visit,
  text: LocalizedNotificationText
): Promise<void> {
  return notifyUsers(context, [
    {
      userIds,
      kind: 'visitors',
      text,
      path: `/visitors/${id}`,
      collapseKey: getVisitCollapseKey(id)
    }
  ])
}

/** Notifies the host and the inviting colleague, except for `actor`. */
export async function notifyVisitOwners(
  context: Context,
  actor: Viewer,
  visit: Visit,
  text: LocalizedNotificationText
): Promise<void> {
  const ownerIds = new Set(visit.isWalkIn ? [visit.hostId] : [visit.hostId, visit.createdBy])
  ownerIds.delete(actor.userId)
  if (ownerIds.size > 0) await notifyAboutVisit(context, [...ownerIds], visit, text)
}
