import type { notificationEvents } from '@oriel/contract/notifications/events'
import { notificationRoutes } from '@oriel/contract/notifications/routes'

import type { EventHandlers } from './types'

export const NOTIFICATION_LIST_ROUTES = [
  notificationRoutes.listNotifications,
  notificationRoutes.getUnreadNotifications
]

export const notificationEventHandlers: EventHandlers<keyof typeof notificationEvents> = {
  'notification.created': (_event, { cache }) => cache.invalidateRoutes(NOTIFICATION_LIST_ROUTES),
  'notifications.updated': (_event, { cache }) =>
    cache.invalidateRoutes([
      ...NOTIFICATION_LIST_ROUTES,
      notificationRoutes.getNotificationSettings
    ])
}
