import type { UserNotification } from '@oriel/contract/notifications/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { TextLink } from '@/components/common/TextLink'
import { VirtualList } from '@/components/common/VirtualList'
import { NotificationRow } from '@/components/notifications/NotificationRow'
import { PermissionCard } from '@/components/notifications/PermissionCard'
import { useAppNavigation } from '@/hooks/navigation'
import { useNotificationPermission } from '@/hooks/notificationPermission'
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotifications
} from '@/hooks/notifications'

import { openPath } from '../navigation/linking'

function ListHeader(): ReactNode {
  const { t } = useTranslation()
  const permission = useNotificationPermission()
  const unread = useUnreadNotifications().data
  const markRead = useMarkNotificationsRead()
  const newestUnread = unread?.items[0]
  return (
    <>
      {permission === 'prompt' && (
        <View className="pb-2">
          <PermissionCard />
        </View>
      )}
      {newestUnread && (
        <View className="flex-row items-center justify-between gap-3 py-3">
          <Text variant="section" className="shrink">
            {t('common.unread', { count: unread.count })}
          </Text>
          <TextLink
            label={t('notifications.markAllRead')}
            onPress={() => markRead.mutate({ body: { until: newestUnread.at } })}
          />
        </View>
      )}
    </>
  )
}

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const notifications = useNotifications()
  const markRead = useMarkNotificationsRead({ isSilent: true })

  function openNotification({ id, at, path, readAt }: UserNotification): void {
    if (!readAt) markRead.mutate({ body: { ids: [id], until: at } })
    openPath(path)
  }

  return (
    <Screen
      title={t('notifications.title')}
      query={notifications}
      scrolls={false}
      actions={
        <IconButton
          icon="options-outline"
          label={t('notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }>
      <VirtualList
        query={notifications}
        header={<ListHeader />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            body={t('notifications.emptyBody')}
          />
        }
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  )
}
