import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { IconTile } from '@/components/common/IconTile'
import { Text } from '@/components/common/Text'
import type { IconName } from '@/constants/icons'
import type { Tone } from '@/constants/theme'
import {
  useNotificationPermission,
  usePushRegistration,
  useRequestNotificationPermission
} from '@/hooks/notificationPermission'
import { useNotificationSettings } from '@/hooks/notifications'
import { notificationCenter, type PermissionStatus } from '@/lib/device/notificationCenter'

const STATUS_STYLES: Record<PermissionStatus, { icon: IconName; tone: Tone }> = {
  granted: { icon: 'notifications-outline', tone: 'good' },
  prompt: { icon: 'notifications-outline', tone: 'info' },
  denied: { icon: 'notifications-off-outline', tone: 'warn' },
  unsupported: { icon: 'notifications-off-outline', tone: 'neutral' }
}

/** The permission, or `unsupported` if it is granted and a push still cannot reach this phone. */
function useDeliveryStatus(): PermissionStatus | undefined {
  const { pushPlatform } = notificationCenter
  const permission = useNotificationPermission()
  const pushToken = usePushRegistration().data
  const serverPlatforms = useNotificationSettings().data?.pushPlatforms
  if (!pushPlatform || permission !== 'granted') return permission
  const isUnreachable = pushToken === null || serverPlatforms?.includes(pushPlatform) === false
  return isUnreachable ? 'unsupported' : permission
}

/** Says whether this device shows system notifications, and how to change that. */
export function PermissionCard(): ReactNode {
  const { t } = useTranslation()
  const status = useDeliveryStatus()
  const permissionRequest = useRequestNotificationPermission()
  const device = notificationCenter.pushPlatform ? 'phone' : 'browser'
  if (!status) return null
  return (
    <Card className="flex-row gap-3">
      <IconTile {...STATUS_STYLES[status]} />
      <View className="flex-1 items-start gap-3">
        <View className="gap-0.5 self-stretch">
          <Text variant="strong">{t(`notifications.permission.titles.${status}`)}</Text>
          <Text variant="small" color="muted">
            {t(`notifications.permission.${device}.${status}`)}
          </Text>
        </View>
        {status === 'prompt' && (
          <Button
            isCompact
            label={t('notifications.permission.allow')}
            onPress={permissionRequest.mutate}
          />
        )}
        {status === 'denied' && device === 'phone' && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.openSettings')}
            onPress={() => void Linking.openSettings()}
          />
        )}
      </View>
    </Card>
  )
}
