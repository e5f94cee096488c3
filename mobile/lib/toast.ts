import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import type { IconName } from '@/constants/icons'

import { isTransientError } from './api/request'
import { playHaptic } from './device/haptics'
import { i18n, translateError } from './i18n'

export type ToastContent = {
  icon: IconName
  title: string
  body?: string
  action?: { label: string; onPress: () => void }
}

// An open sheet hosts the toasts. One that closes in the same action would take the toast with it.
const SHEET_UNMOUNT_DELAY_MS = 100

export function showToast(content: ToastContent): void {
  const options = { type: 'oriel', props: content, visibilityTime: content.action ? 8000 : 3500 }
  setTimeout(() => {
    Toast.show(options)
    // A phone's screen reader does not speak `role="alert"` by itself.
    AccessibilityInfo.announceForAccessibility(content.title)
  }, SHEET_UNMOUNT_DELAY_MS)
}

export function hideToast(): void {
  Toast.hide()
}

export function showSuccessToast(title: string): void {
  playHaptic('success')
  showToast({ icon: 'checkmark-circle-outline', title })
}

/** Offers `retry` only if repeating the request can succeed. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  const canRetry = retry && isTransientError(error)
  showToast({
    icon: 'alert-circle-outline',
    title: translateError(i18n.t, error),
    action: canRetry ? { label: i18n.t('common.retry'), onPress: retry } : undefined
  })
}
