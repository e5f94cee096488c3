import type { VisitStatus } from '@oriel/contract/visits/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const VISIT_ICON: IconName = 'id-card-outline'

/** A checked-out visit keeps the status `arrived`, and has its own badge. */
export type VisitDisplayStatus = VisitStatus | 'checked_out'

export const VISIT_STATUS_TONES: Record<VisitDisplayStatus, Tone> = {
  expected: 'info',
  arrived: 'good',
  checked_out: 'neutral',
  cancelled: 'bad',
  expired: 'neutral'
}
