import type { ReactNode } from 'react'

import type { IconName } from '@/constants/icons'
import type { ColorToken } from '@/constants/theme'

import { ActionPressable } from './ActionPressable'
import { Icon } from './Icon'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  isFilled?: boolean
  color?: ColorToken
  isLoading?: boolean
  disabled?: boolean
}

export function IconButton({ icon, label, isFilled, color, ...pressProps }: Props): ReactNode {
  const isDimmed = pressProps.disabled || pressProps.isLoading
  return (
    <ActionPressable
      {...pressProps}
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isFilled ? 'bg-ink' : ''} ${isDimmed ? 'opacity-40' : ''}`}>
      <Icon name={icon} size={isFilled ? 21 : 24} color={isFilled ? 'on-ink' : color} />
    </ActionPressable>
  )
}
