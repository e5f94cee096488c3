import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import { useIsCompactLayout } from '@/hooks/theme'
import { hideToast, type ToastContent } from '@/lib/toast'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Text } from './Text'
import { TextLink } from './TextLink'

function ToastCard({ icon, title, body, action }: ToastContent): ReactNode {
  const { t } = useTranslation()
  const hasIcon = !(useIsCompactLayout() && action)

  function runAction(): void {
    hideToast()
    action?.onPress()
  }
  return (
    <View
      role="alert"
      testID="toast"
      className="w-[92%] max-w-[440px] flex-row items-center gap-3 rounded-[18px] border-2 border-page bg-ink py-3.5 pl-4 pr-1">
      {hasIcon && <Icon name={icon} color="on-ink" />}
      <View className="flex-1">
        <Text variant="strong" color="on-ink" numberOfLines={3}>
          {title}
        </Text>
        {body ? (
          <Text variant="small" color="on-ink-muted" numberOfLines={2}>
            {body}
          </Text>
        ) : null}
      </View>
      {action && <TextLink label={action.label} onPress={runAction} color="on-ink" />}
      <View className="-my-3 -ml-1">
        <IconButton
          icon="close"
          color="on-ink-muted"
          label={t('common.dismiss')}
          onPress={hideToast}
        />
      </View>
    </View>
  )
}

// Keeps Back and the header's actions uncovered.
const HEADER_CLEARANCE = 62

const TOAST_CONFIG: ToastConfig = {
  oriel: ({ props, isVisible }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />
}

export function ToastHost(): ReactNode {
  return (
    <Toast
      config={TOAST_CONFIG}
      type="oriel"
      topOffset={useSafeAreaInsets().top + HEADER_CLEARANCE}
    />
  )
}
