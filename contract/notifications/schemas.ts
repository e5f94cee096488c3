import { z } from 'zod'

import { idSchema, instantSchema, type Locale, localeSchema } from '../fields'
import type { AccessRole } from '../roles'

export const NOTIFICATION_RETENTION_DAYS = 90
export const UNREAD_REPLY_MAIL_DELAY_MINUTES = 15
export const MAX_UNREAD_ITEMS = 30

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
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS)
export type NotificationKind = z.infer<typeof notificationKindSchema>

const SHARED_KINDS = ['chat', 'unit_status', 'notices', 'requests'] as const

/** The kinds that each role can receive, and so has a setting for. */
export const NOTIFICATION_KINDS_BY_ROLE: Record<AccessRole, readonly NotificationKind[]> = {
  member: [...SHARED_KINDS, 'bookings', 'visitors', 'membership'],
  admin: NOTIFICATION_KINDS,
  reception: SHARED_KINDS,
  facilities: SHARED_KINDS,
  management: [...SHARED_KINDS, 'invoices']
}

const notificationTextSchema = z.object({ title: z.string(), body: z.string() })
export type NotificationText = z.infer<typeof notificationTextSchema>
export type LocalizedNotificationText = Record<Locale, NotificationText>

export const notificationSchema = z.object({
  id: z.string(),
  kind: notificationKindSchema,
  /** In every language, so that a cached list follows a change of language. */
  text: z.record(localeSchema, notificationTextSchema),
  /** The app address that the notification opens. */
  path: z.string(),
  at: z.string(),
  readAt: z.string().nullable()
})
export type UserNotification = z.infer<typeof notificationSchema>

export const unreadNotificationsSchema = z.object({
  count: z.int(),
  /** The newest `MAX_UNREAD_ITEMS`. */
  items: z.array(notificationSchema)
})
export type UnreadNotifications = z.infer<typeof unreadNotificationsSchema>

export const readSelectionSchema = z.object({
  /** Without `ids`, every notification is selected. */
  ids: z.array(idSchema).max(MAX_UNREAD_ITEMS).optional(),
  /** Excludes notifications that were added or replaced after this instant. */
  until: instantSchema.optional()
})
export type ReadSelection = z.infer<typeof readSelectionSchema>

export const PUSH_PLATFORMS = ['ios', 'android'] as const
export type PushPlatform = (typeof PUSH_PLATFORMS)[number]

export const pushRegistrationSchema = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  /** An APNs device token or an FCM registration token. */
  token: z
    .string()
    .max(1024)
    .regex(/^[\w:-]+$/)
})
export type PushRegistration = z.infer<typeof pushRegistrationSchema>

export const notificationSettingsSchema = z.object({
  mutedKinds: z.array(notificationKindSchema),
  /** The platforms that this server has push credentials for. */
  pushPlatforms: z.array(z.enum(PUSH_PLATFORMS))
})
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>
