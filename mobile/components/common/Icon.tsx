import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactNode } from 'react'

import type { IconName } from '@/constants/icons'
import type { ColorToken } from '@/constants/theme'
import { usePalette } from '@/hooks/theme'

type Props = { name: IconName; size?: number; color?: ColorToken }

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[color]} />
}
