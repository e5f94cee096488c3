import type { Payment, PaymentStatus } from '@oriel/contract/payments/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const PAYMENT_STATUS_STYLES: Record<PaymentStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'info', icon: 'time-outline' },
  authorized: { tone: 'info', icon: 'time-outline' },
  captured: { tone: 'good', icon: 'checkmark' },
  declined: { tone: 'bad', icon: 'close' },
  cancelled: { tone: 'neutral', icon: 'remove' }
}

export const PAYMENT_METHOD_ICONS: Record<Payment['method'], IconName> = {
  card: 'card-outline',
  transfer: 'swap-horizontal-outline'
}
