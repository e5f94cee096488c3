import type { BillingMethod, MembershipStatus } from '@oriel/contract/memberships/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const MEMBERSHIP_STATUS_TONES: Record<MembershipStatus, Tone> = {
  pending: 'info',
  active: 'good',
  paused: 'warn',
  ended: 'neutral'
}

export const BILLING_METHOD_ICONS: Record<BillingMethod, IconName> = {
  invoice: 'business-outline',
  card: 'card-outline',
  store: 'phone-portrait-outline'
}
