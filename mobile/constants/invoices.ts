import type { ChargeKind } from '@oriel/contract/invoices/charges'
import type { InvoiceStatus } from '@oriel/contract/invoices/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const INVOICE_STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  unpaid: 'warn',
  processing: 'info',
  failed: 'bad',
  overdue: 'bad',
  paid: 'good',
  credited: 'neutral'
}

export const CHARGE_KIND_ICONS: Record<ChargeKind, IconName> = {
  rent: 'business-outline',
  service_charge: 'construct-outline',
  parking: 'car-outline',
  other: 'repeat-outline',
  one_off: 'pricetag-outline'
}
