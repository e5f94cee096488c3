import type { AmenityKind } from '@oriel/contract/amenities/schemas'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'

import { AmenityScene } from './drawings/AmenityScene'
import { COLORS } from './drawings/drawingColors'

type Props = {
  kind: AmenityKind
  /** Sets the size and the corners. A scene can be cropped to any ratio from 4:3 to 16:9. */
  className: string
}

export const AmenityDrawing = memo(function AmenityDrawing({ kind, className }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={`overflow-hidden ${className}`}
      style={{ backgroundColor: COLORS.background }}>
      <View className="absolute inset-0">
        <AmenityScene kind={kind} />
      </View>
    </View>
  )
})
