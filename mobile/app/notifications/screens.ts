import { ALL_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type NotificationParamList = { Notifications: undefined; NotificationSettings: undefined }

export const notificationScreens: ScreenDefinitions<NotificationParamList> = {
  Notifications: { path: 'notifications', tab: 'Home', roles: ALL_ROLES },
  NotificationSettings: {
    path: 'notifications/settings',
    tab: 'More',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'account',
      icon: 'notifications-outline',
      title: 'notifications.title',
      subtitle: 'notifications.menuSubtitle'
    }
  }
}
