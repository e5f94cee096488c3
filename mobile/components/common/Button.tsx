import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import type { IconName } from '@/constants/icons'
import { usePalette } from '@/hooks/theme'

import { ActionPressable } from './ActionPressable'
import { Icon } from './Icon'
import { Text } from './Text'

const VARIANTS = {
  primary: { classes: 'bg-ink', color: 'on-ink' },
  secondary: { classes: 'border border-line bg-page', color: 'text' },
  destructive: { classes: 'bg-bad-soft', color: 'bad' },
  link: { classes: '', color: 'brass' },
  destructiveLink: { classes: '', color: 'bad' }
} as const

type Props = {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  /** A pill for headers and rows. */
  isCompact?: boolean
  icon?: IconName
  isLoading?: boolean
  disabled?: boolean
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isLoading,
  disabled
}: Props): ReactNode {
  const palette = usePalette()
  const { classes, color } = VARIANTS[variant]
  const shape = isCompact ? 'min-h-11 rounded-full px-4 py-1' : 'min-h-[54px] rounded-2xl px-5 py-2'
  return (
    <ActionPressable
      aria-label={label}
      isLoading={isLoading}
      disabled={disabled && !isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 active:opacity-70 ${shape} ${classes} ${disabled ? 'opacity-40' : ''}`}>
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 21} color={color} />}
      <Text variant={isCompact ? 'label' : 'section'} color={color} className="shrink text-center">
        {label}
      </Text>
    </ActionPressable>
  )
}
