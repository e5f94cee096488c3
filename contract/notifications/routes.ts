import { z } from 'zod'

import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  notificationKindSchema,
  notificationSchema,
  notificationSettingsSchema,
  pushRegistrationSchema,
  readSelectionSchema,
  unreadNotificationsSchema
} from './schemas'

export const notificationRoutes = defineRoutes({
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: "List the signed-in user's notifications, newest first",
    access: ALL_ROLES,
    query: pageQuerySchema,
    response: pageSchema(notificationSchema)
  },
  getUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: 'Count the unread notifications and read the newest of them',
    access: ALL_ROLES,
    response: unreadNotificationsSchema
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark some or all notifications as read',
    access: ALL_ROLES,
    body: readSelectionSchema
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/notifications/settings',
    summary: 'Read which kinds of notification are muted',
    access: ALL_ROLES,
    response: notificationSettingsSchema
  },
  setNotificationSetting: {
    method: 'PUT',
    path: '/notifications/settings/:kind',
    summary: 'Mute or unmute one kind. A muted kind is listed, without a toast, push or e-mail',
    access: ALL_ROLES,
    params: z.object({ kind: notificationKindSchema }),
    body: z.object({ isMuted: z.boolean() })
  },
  registerPushToken: {
    method: 'PUT',
    path: '/notifications/push-token',
    summary: "Set this session's push token, and remove it from any other session",
    access: ALL_ROLES,
    body: pushRegistrationSchema
  },
  deletePushToken: {
    method: 'DELETE',
    path: '/notifications/push-token',
    summary: "Delete this session's push token",
    access: ALL_ROLES
  }
})
