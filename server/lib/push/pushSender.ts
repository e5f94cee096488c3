import type { NotificationKind, NotificationText } from '@oriel/contract/notifications/schemas'

export const PUSH_REQUEST_TIMEOUT_MS = 10_000
/** How long a push service stores a message for a device that is offline. */
export const PUSH_TIME_TO_LIVE_SECONDS = 86_400

export type PushMessage = NotificationText & {
  /** On the device, a message replaces an earlier one with the same `notificationId`. */
  notificationId: string
  kind: NotificationKind
  path: string
  unreadCount: number
}

export type PushResult =
  | { status: 'accepted' | 'dead_token' }
  /** The request is wrong, so a retry would be refused too. */
  | { status: 'refused'; reason: string }

export type PushSender = {
  /** Rejects if a retry can succeed. */
  send: (deviceToken: string, message: PushMessage) => Promise<PushResult>
}

export function isRetryableStatus(httpStatus: number): boolean {
  return httpStatus === 429 || httpStatus >= 500
}
