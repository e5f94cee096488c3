import type { ReactNode } from 'react'

import type { ScreenRoute } from '@/app/navigation/linking'
import { useNotificationAlerts, useSystemNotifications } from '@/hooks/notificationAlerts'

type Props = { route: ScreenRoute }

/** Mounted once the navigator is ready, so that a tap that launched the app can navigate. */
export function NotificationListener({ route }: Props): ReactNode {
  useNotificationAlerts(route)
  useSystemNotifications()
  return null
}
