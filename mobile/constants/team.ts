import type { HoldingKind } from '@oriel/contract/team/schemas'

import type { IconName } from './icons'

export const HOLDING_ICONS: Record<HoldingKind, IconName> = {
  bookings: 'calendar-outline',
  visits: 'person-add-outline',
  requests: 'construct-outline',
  memberships: 'barbell-outline'
}

/** For someone else's name, so the device must not offer its owner's. */
export const NAME_INPUT_PROPS = {
  icon: 'person-outline',
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false
} as const
