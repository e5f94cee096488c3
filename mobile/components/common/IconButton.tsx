import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { IconName } from '@/constants/icons'
import type { ColorToken } from '@/constants/theme'

import { Icon } from './Icon'

type Props = {
  icon: IconName
  label: string
  onPress: () => void
  isFilled?: boolean
  color?: ColorToken
  disabled?: boolean
}

export function IconButton({ icon, label, onPress, isFilled, color, disabled }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${isFilled ? 'bg-ink' : ''} ${disabled ? 'opacity-40' : ''}`}>
      <Icon name={icon} size={isFilled ? 21 : 24} color={isFilled ? 'on-ink' : color} />
    </Pressable>
  )
}
