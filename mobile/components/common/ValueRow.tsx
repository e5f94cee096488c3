import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './Text'

type Props = {
  label: string
  value: string
  isTotal?: boolean
  /** For a `value` such as "Not set". */
  isMuted?: boolean
}

export function ValueRow({ label, value, isTotal, isMuted }: Props): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-baseline gap-x-4">
      <Text
        variant={isTotal ? 'section' : 'body'}
        color={isTotal ? 'text' : 'muted'}
        className="max-w-full">
        {label}
      </Text>
      <Text
        selectable
        variant={isTotal ? 'section' : 'body'}
        color={isMuted ? 'muted' : 'text'}
        className="max-w-full shrink grow text-right">
        {value}
      </Text>
    </View>
  )
}
