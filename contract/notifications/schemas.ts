import type { Locale } from '../fields'

/** The groups that a user can switch alerts on and off for. */
export const NOTIFICATION_KINDS = [
  'chat',
  'unit_status',
  'notices',
  'requests',
  'bookings',
  'visitors',
  'invoices',
  'membership',
  'team'
] as const
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number]

export type NotificationText = { title: string; body: string }
export type LocalizedNotificationText = Record<Locale, NotificationText>
