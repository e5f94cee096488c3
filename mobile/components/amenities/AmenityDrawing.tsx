import type { AmenityKind } from '@oriel/contract/amenities/schemas'
import { type ComponentType, memo, type ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'

import { BusinessLoungeScene } from './drawings/BusinessLoungeScene'
import { COLORS } from './drawings/drawingColors'
import { GymScene } from './drawings/GymScene'
import { LowerLevelScene } from './drawings/LowerLevelScene'
import { RooftopGardenScene } from './drawings/RooftopGardenScene'
import { SaunaScene } from './drawings/SaunaScene'
import { SteamBathScene } from './drawings/SteamBathScene'

type Props = {
  kind: AmenityKind
  /** Sets the size and the corners. A scene can be cropped to any ratio from 4:3 to 16:9. */
  className: string
}

const SCENES: Record<AmenityKind, ComponentType> = {
  gym: GymScene,
  sauna: SaunaScene,
  steam_bath: SteamBathScene,
  rooftop_garden: RooftopGardenScene,
  business_lounge: BusinessLoungeScene,
  lower_level: LowerLevelScene
}

export const AmenityDrawing = memo(function AmenityDrawing({ kind, className }: Props): ReactNode {
  const Scene = SCENES[kind]
  return (
    <View
      aria-hidden
      className={`overflow-hidden ${className}`}
      style={{ backgroundColor: COLORS.background }}>
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
          <Scene />
        </Svg>
      </View>
    </View>
  )
})
