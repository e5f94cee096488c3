import type { SetupStep } from '@oriel/contract/management/towerSettings'

import type { IconName } from './icons'

/** For plates, unit numbers, VAT ids and bank codes. */
export const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false } as const

/** For someone else's address, so the device must not offer its owner's. */
export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false
} as const

export const SETUP_STEP_ICONS: Record<SetupStep, IconName> = {
  tower: 'business-outline',
  billing: 'receipt-outline',
  companies: 'briefcase-outline',
  units: 'key-outline',
  people: 'people-outline',
  staff: 'id-card-outline',
  rooms: 'easel-outline',
  amenities: 'leaf-outline',
  plans: 'barbell-outline'
}
