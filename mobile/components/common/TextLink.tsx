import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { ColorToken } from '@/constants/theme'

import { Text } from './Text'

type Props = { label: string; onPress: () => void; color?: ColorToken }

/** The negative margins give a 44-point target the size of its text in the layout. */
export function TextLink({ label, onPress, color = 'brass' }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-my-3 -mx-2.5 min-h-11 justify-center px-2.5 active:opacity-60">
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Pressable>
  )
}
