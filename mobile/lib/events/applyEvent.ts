import type { ServerEvent, ServerEventType } from '@oriel/contract/events'

import type { Runtime } from '../runtime'
import { chatEventHandlers } from './chat'
import { connectionEventHandlers } from './connection'
import { officeEventHandlers } from './office'
import type { EventHandlers } from './types'
import { plannedChangeEventHandlers } from './plannedChanges'
import { noticeEventHandlers } from './notices'
import { notificationEventHandlers } from './notifications'
import { passkeyEventHandlers } from './passkeys'
import { requestEventHandlers } from './requests'
import { roomEventHandlers } from './rooms'
import { visitEventHandlers } from './visits'
import { invoiceEventHandlers } from './invoices'
import { paymentEventHandlers } from './payments'
import { amenityEventHandlers } from './amenities'
import { membershipEventHandlers } from './memberships'
import { managementEventHandlers } from './management'
import { teamEventHandlers } from './team'

const eventHandlers: Partial<EventHandlers<ServerEventType>> = {
  ...connectionEventHandlers,
  ...officeEventHandlers,
  ...chatEventHandlers,
  ...plannedChangeEventHandlers,
  ...noticeEventHandlers,
  ...notificationEventHandlers,
  ...passkeyEventHandlers,
  ...requestEventHandlers,
  ...roomEventHandlers,
  ...visitEventHandlers,
  ...invoiceEventHandlers,
  ...paymentEventHandlers,
  ...amenityEventHandlers,
  ...membershipEventHandlers,
  ...managementEventHandlers,
  ...teamEventHandlers
}

type AnyEventHandler = (event: ServerEvent, runtime: Runtime) => void | Promise<void>

/** Ignores an event type without a handler, which a newer server may send. */
export async function applyEvent(event: ServerEvent, runtime: Runtime): Promise<void> {
  await (eventHandlers[event.type] as AnyEventHandler | undefined)?.(event, runtime)
}
