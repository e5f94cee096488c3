import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CountBadge } from '@/components/common/CountBadge'
import { IconButton } from '@/components/common/IconButton'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnreadNotifications } from '@/hooks/notifications'

export function NotificationBell(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const count = useUnreadNotifications().data?.count ?? 0
  const title = t('notifications.title')
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? `${title}, ${t('common.unread', { count })}` : title}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden className="pointer-events-none absolute right-0 top-0.5">
        <CountBadge count={count} />
      </View>
    </View>
  )
}
