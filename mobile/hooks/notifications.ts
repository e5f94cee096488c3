import { notificationRoutes } from '@oriel/contract/notifications/routes'
import type { UserNotification } from '@oriel/contract/notifications/schemas'

import { NOTIFICATION_LIST_ROUTES } from '@/lib/events/notifications'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteQuery,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

type Routes = typeof notificationRoutes

export function useNotifications(): PagedQuery<UserNotification> {
  return useRoutePages(notificationRoutes.listNotifications, { query: {} })
}

export function useUnreadNotifications(): RouteQuery<Routes['getUnreadNotifications']> {
  return useRouteQuery(notificationRoutes.getUnreadNotifications, {})
}

/** With `isSilent`, a failure shows no toast. The notifications then stay unread. */
export function useMarkNotificationsRead({ isSilent = false } = {}): RouteMutation<
  Routes['markNotificationsRead']
> {
  return useRouteMutation(notificationRoutes.markNotificationsRead, {
    invalidates: NOTIFICATION_LIST_ROUTES,
    onError: () => isSilent
  })
}

export function useNotificationSettings(): RouteQuery<Routes['getNotificationSettings']> {
  return useRouteQuery(notificationRoutes.getNotificationSettings, {})
}

export function useSetNotificationSetting(): RouteMutation<Routes['setNotificationSetting']> {
  return useRouteMutation(notificationRoutes.setNotificationSetting, {
    invalidates: [notificationRoutes.getNotificationSettings]
  })
}
