import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { Card } from './Card'
import { Text } from './Text'

type Props = {
  /** Undefined while loading. */
  value?: number | string
  label: string
  detail?: string
  onPress?: () => void
}

// Three plain tiles, or two with a detail, fit a 320-point screen at the default text size.
const MIN_WIDTHS = { plain: 84, detailed: 112 }

/** Place tiles in a `flex-row flex-wrap gap-2.5` view. */
export function StatTile({ value, label, detail, onPress }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const flexBasis = MIN_WIDTHS[detail ? 'detailed' : 'plain'] * fontScale
  return (
    <View className="shrink grow" style={{ flexBasis }}>
      <Card onPress={onPress} className="grow gap-0.5 !px-3 !py-3">
        <Text variant="title">{value ?? '–'}</Text>
        <Text variant={detail ? 'label' : 'caption'} color={detail ? 'text' : 'muted'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </Card>
    </View>
  )
}
