import type { AmenityKind } from '@oriel/contract/amenities/schemas'

import type { IconName } from './icons'

export const AMENITY_ICONS: Record<AmenityKind, IconName> = {
  gym: 'barbell-outline',
  sauna: 'flame-outline',
  steam_bath: 'water-outline',
  rooftop_garden: 'leaf-outline',
  business_lounge: 'cafe-outline',
  lower_level: 'layers-outline'
}
