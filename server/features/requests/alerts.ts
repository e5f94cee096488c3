import type { Context } from '../../context'
import { publishEvent } from '../../lib/realtime/publish'
import type { Topic } from '../../lib/realtime/topics'
import type { Viewer } from '../../lib/viewer'
import { notifyUsers } from '../notifications/notifyUsers'
import { getRequestTopics } from './access'
import type { RequestRow } from './requestRows'
import { type AlertReason, getRequestAlertText } from './texts'

type Alert = { userIds: string[]; reason: AlertReason; note?: string; collapseKey?: string }

export function getRequestAppPath(requestId: string): string {
  return `/requests/${requestId}`
}

export function getUrgentCollapseKey(request: RequestRow): string {
  return `request-urgent:${request.id}`
}

export function publishRequestUpdate(
  { database }: Context,
  request: RequestRow,
  topics: Topic[] = getRequestTopics(request)
): Promise<void> {
  const { id: requestId, status } = request
  return publishEvent(database, topics, { type: 'request.updated', requestId, status })
}

/** Notifies `userIds`, except for `actor`. */
export function sendRequestAlert(
  context: Context,
  actor: Viewer,
  request: RequestRow,
  { userIds, reason, note, collapseKey }: Alert
): Promise<void> {
  return notifyUsers(context, [
    {
      userIds: userIds.filter((userId) => userId !== actor.userId),
      kind: 'requests',
      text: getRequestAlertText(request, reason, note),
      path: getRequestAppPath(request.id),
      collapseKey
    }
  ])
}
