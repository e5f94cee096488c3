import type { ReactNode } from 'react'

import { Text } from '@/components/common/Text'

type Props = { text: string; className?: string }

/** Scales less than other text, because a chart has a fixed size. Its figures scale fully. */
export function AxisLabel({ text, className }: Props): ReactNode {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.1}
      className={className}>
      {text}
    </Text>
  )
}
