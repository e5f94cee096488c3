import type { z } from 'zod'

import { authEvents } from './auth/events'
import { chatEvents } from './chat/events'
import type { ChatFrame } from './chat/frames'
import { notificationEvents } from './notifications/events'
import { officeEvents } from './office/events'
import { connectionEvents } from './socket'
import { towerEvents } from './tower/events'
import { plannedChangeEvents } from './plannedChanges/events'
import { noticeEvents } from './notices/events'
import { passkeyEvents } from './passkeys/events'
import { requestEvents } from './requests/events'
import { roomEvents } from './rooms/events'
import { visitEvents } from './visits/events'
import { invoiceEvents } from './invoices/events'
import { paymentEvents } from './payments/events'
import { amenityEvents } from './amenities/events'
import { membershipEvents } from './memberships/events'
import { managementEvents } from './management/events'
import { teamEvents } from './team/events'

/** Every frame that the server sends, by `type`. */
export const serverEventSchemas = {
  ...connectionEvents,
  ...authEvents,
  ...towerEvents,
  ...officeEvents,
  ...chatEvents,
  ...notificationEvents,
  ...plannedChangeEvents,
  ...noticeEvents,
  ...passkeyEvents,
  ...requestEvents,
  ...roomEvents,
  ...visitEvents,
  ...invoiceEvents,
  ...paymentEvents,
  ...amenityEvents,
  ...membershipEvents,
  ...managementEvents,
  ...teamEvents
}

export type ServerEventType = keyof typeof serverEventSchemas

type EventFields<Type extends ServerEventType> = (typeof serverEventSchemas)[Type]['shape']

export type ServerEvent<Type extends ServerEventType = ServerEventType> = {
  [T in Type]: { type: T } & { [Field in keyof EventFields<T>]: z.output<EventFields<T>[Field]> }
}[Type]

export type ClientFrame = { type: 'ping' } | ChatFrame
