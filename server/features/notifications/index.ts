import { notificationRoutes } from '@oriel/contract/notifications/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import {
  deleteOldNotificationsJob,
  getUnreadNotifications,
  listNotifications,
  markNotificationsRead
} from './notifications'
import { getNotificationSettings, setNotificationSetting } from './notificationSettings'
import { deletePushToken, registerPushToken } from './pushTokens'
import { sendPushJob } from './sendPushJob'
import { queueUnreadReplyMailsJob, sendUnreadReplyMailJob } from './unreadReplyMails'
import { notificationUserData } from './userData'

export const notificationFeature: Feature = {
  routes: bindRoutes(notificationRoutes, {
    listNotifications: ({ context, viewer, query }) => listNotifications(context, viewer, query),
    getUnreadNotifications: ({ context, viewer }) => getUnreadNotifications(context, viewer),
    markNotificationsRead: ({ context, viewer, body }) =>
      markNotificationsRead(context, viewer, body),
    getNotificationSettings: ({ context, viewer }) => getNotificationSettings(context, viewer),
    setNotificationSetting: ({ context, viewer, params, body }) =>
      setNotificationSetting(context, viewer, { ...params, ...body }),
    registerPushToken: ({ context, viewer, body }) => registerPushToken(context, viewer, body),
    deletePushToken: ({ context, viewer }) => deletePushToken(context, viewer)
  }),
  jobs: [sendPushJob, queueUnreadReplyMailsJob, sendUnreadReplyMailJob, deleteOldNotificationsJob],
  userData: notificationUserData
}
