import type { AccessZone, UnitStatus } from '@oriel/contract/office/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const UNIT_STATUS_STYLES: Record<UnitStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: 'good', icon: 'checkmark-circle' },
  fit_out: { tone: 'info', icon: 'hammer' },
  maintenance: { tone: 'warn', icon: 'construct' },
  vacating: { tone: 'bad', icon: 'exit' }
}

export const ACCESS_ZONE_ICONS: Record<AccessZone, IconName> = {
  floor: 'business-outline',
  rooftop: 'leaf-outline',
  lower_level: 'layers-outline',
  gym: 'barbell-outline',
  lounge: 'cafe-outline'
}
