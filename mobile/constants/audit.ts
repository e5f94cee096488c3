import type { AuditAction, AuditEntity } from '@oriel/contract/audit/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const AUDIT_ENTITY_ICONS: Record<AuditEntity, IconName> = {
  tower: 'business-outline',
  company: 'briefcase-outline',
  unit: 'grid-outline',
  parking: 'car-outline',
  access_rule: 'key-outline',
  user: 'person-outline',
  planned_change: 'calendar-number-outline',
  notice: 'megaphone-outline',
  request: 'construct-outline',
  room: 'easel-outline',
  room_closure: 'lock-closed-outline',
  booking: 'calendar-outline',
  visit: 'walk-outline',
  charge: 'pricetag-outline',
  invoice: 'receipt-outline',
  payment: 'card-outline',
  amenity: 'leaf-outline',
  plan: 'pricetags-outline',
  membership: 'barbell-outline',
  import: 'cloud-upload-outline',
  export: 'download-outline'
}

export const AUDIT_ACTION_TONES: Record<AuditAction, Tone> = {
  created: 'good',
  updated: 'info',
  status_changed: 'info',
  cancelled: 'warn',
  archived: 'warn',
  restored: 'good',
  deleted: 'bad',
  erased: 'bad',
  issued: 'good',
  credited: 'warn'
}
