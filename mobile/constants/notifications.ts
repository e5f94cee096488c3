import type { NotificationKind } from '@oriel/contract/notifications/schemas'

import type { IconName } from './icons'

export const NOTIFICATION_KIND_ICONS: Record<NotificationKind, IconName> = {
  chat: 'chatbubbles-outline',
  unit_status: 'business-outline',
  notices: 'megaphone-outline',
  requests: 'construct-outline',
  bookings: 'calendar-outline',
  visitors: 'person-add-outline',
  invoices: 'receipt-outline',
  membership: 'barbell-outline',
  team: 'people-outline'
}
