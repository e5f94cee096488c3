import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { translateFieldError } from '@/lib/i18n'

import { Text } from './Text'

export type FieldProps = {
  label: string
  /** A field error code such as `too_long:80`, or an API error code. */
  error?: string
  hint?: string
}

type Props = FieldProps & { children: ReactNode }

export function Field({ label, error, hint, children }: Props): ReactNode {
  const { t } = useTranslation()
  const errorText = error && translateFieldError(t, error)
  // A phone's screen reader does not speak `role="alert"` by itself.
  useEffect(() => {
    if (errorText) AccessibilityInfo.announceForAccessibility(`${label}: ${errorText}`)
  }, [label, errorText])
  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" color="bad">
          {errorText}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
