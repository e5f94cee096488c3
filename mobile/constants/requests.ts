import type { RequestStatus, RequestType } from '@oriel/contract/requests/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const REQUEST_TYPE_ICONS: Record<RequestType, IconName> = {
  reception: 'notifications-outline',
  maintenance: 'construct-outline',
  cleaning: 'sparkles-outline',
  parking: 'car-outline',
  transport: 'bus-outline',
  delivery: 'cube-outline'
}

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  submitted: 'neutral',
  accepted: 'info',
  in_progress: 'warn',
  done: 'good',
  cancelled: 'neutral',
  rejected: 'bad'
}
