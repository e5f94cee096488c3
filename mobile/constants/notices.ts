import type { NoticePhase } from '@oriel/contract/notices/rules'
import type { BuildingSystem, NoticeKind } from '@oriel/contract/notices/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const NOTICE_KIND_ICONS: Record<NoticeKind, IconName> = {
  disruption: 'warning-outline',
  works: 'construct-outline',
  announcement: 'megaphone-outline'
}

export const BUILDING_SYSTEM_ICONS: Record<BuildingSystem, IconName> = {
  climate: 'thermometer-outline',
  power: 'flash-outline',
  water: 'water-outline',
  lifts: 'swap-vertical-outline',
  access: 'key-outline',
  network: 'wifi-outline'
}

export const NOTICE_TONES: Record<NoticeKind, Record<NoticePhase, Tone>> = {
  disruption: { upcoming: 'bad', ongoing: 'bad', overdue: 'bad', resolved: 'good' },
  works: { upcoming: 'info', ongoing: 'warn', overdue: 'warn', resolved: 'good' },
  announcement: { upcoming: 'neutral', ongoing: 'neutral', overdue: 'neutral', resolved: 'neutral' }
}
