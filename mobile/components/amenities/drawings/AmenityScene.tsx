import type { AmenityKind } from '@oriel/contract/amenities/schemas'
import type { ComponentType, ReactNode } from 'react'
import Svg from 'react-native-svg'

import { BusinessLoungeScene } from './BusinessLoungeScene'
import { GymScene } from './GymScene'
import { LowerLevelScene } from './LowerLevelScene'
import { RooftopGardenScene } from './RooftopGardenScene'
import { SaunaScene } from './SaunaScene'
import { SteamBathScene } from './SteamBathScene'

type Props = { kind: AmenityKind }

const SCENES: Record<AmenityKind, ComponentType> = {
  gym: GymScene,
  sauna: SaunaScene,
  steam_bath: SteamBathScene,
  rooftop_garden: RooftopGardenScene,
  business_lounge: BusinessLoungeScene,
  lower_level: LowerLevelScene
}

export function AmenityScene({ kind }: Props): ReactNode {
  const Scene = SCENES[kind]
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 200" preserveAspectRatio="xMidYMid slice">
      <Scene />
    </Svg>
  )
}
