import type { UserNotification } from '@oriel/contract/notifications/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { IconTile } from '@/components/common/IconTile'
import { Text } from '@/components/common/Text'
import { NOTIFICATION_KIND_ICONS } from '@/constants/notifications'
import { useLocale } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'

type Props = { notification: UserNotification; onPress: () => void }

export function NotificationRow({ notification, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { title, body } = notification.text[useLocale()]
  const isUnread = notification.readAt === null
  const detailColor = isUnread ? 'text' : 'muted'
  return (
    <Pressable role="button" onPress={onPress} className="flex-row gap-3 py-3 active:opacity-60">
      <View>
        <IconTile icon={NOTIFICATION_KIND_ICONS[notification.kind]} />
        {isUnread && (
          <View
            role="img"
            aria-label={t('notifications.unread')}
            className="absolute -right-1 -top-1 h-3.5 w-3.5 rounded-full border-2 border-page bg-count"
          />
        )}
      </View>
      <View className="flex-1 justify-center gap-0.5">
        <View className="flex-row items-baseline gap-3">
          <Text variant={isUnread ? 'strong' : 'body'} numberOfLines={3} className="flex-1">
            {title}
          </Text>
          <Text variant="small" color={detailColor}>
            {formatter.formatRowTime(notification.at)}
          </Text>
        </View>
        {body ? (
          <Text variant="small" color={detailColor} numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
    </Pressable>
  )
}
