import type { Desk } from '@oriel/contract/roles'

import type { SessionViewer } from '../viewer'

/** An audience of socket events. */
export type Topic =
  | 'tower'
  | 'staff'
  | `desk:${Desk}`
  | `company:${string}`
  | `company-admins:${string}`
  | `user:${string}`
  | `session:${string}`

export function getViewerTopics(viewer: SessionViewer): Topic[] {
  const topics: Topic[] = ['tower', `user:${viewer.userId}`, `session:${viewer.sessionId}`]
  if (viewer.staffDesk) topics.push('staff', `desk:${viewer.staffDesk}`)
  if (viewer.companyId) topics.push(`company:${viewer.companyId}`)
  if (viewer.role === 'admin') topics.push(`company-admins:${viewer.companyId}`)
  return topics
}
