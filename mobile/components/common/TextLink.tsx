import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { ColorToken } from '@/constants/theme'

import { Text } from './Text'

type Props = { label: string; onPress: () => void; color?: ColorToken }

/** The negative margin gives a 44-point target the height of one text line in the layout. */
export function TextLink({ label, onPress, color = 'brass' }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 min-h-11 min-w-11 justify-center active:opacity-60">
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}
