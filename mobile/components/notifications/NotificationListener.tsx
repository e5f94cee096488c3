import { type ReactNode, useEffect } from 'react'

import type { ScreenRoute } from '@/app/navigation/linking'
import { useNotificationAlerts, useSystemNotifications } from '@/hooks/notificationAlerts'
import { hideToast } from '@/lib/toast'

type Props = { route: ScreenRoute }

/** Mounted once the navigator is ready, so that a tap that launched the app can navigate. */
export function NotificationListener({ route }: Props): ReactNode {
  useNotificationAlerts(route)
  useSystemNotifications()
  // A toast can quote a message, so it must not outlast the session.
  useEffect(() => hideToast, [])
  return null
}
