import type { ServerEvent, ServerEventType } from '@oriel/contract/events'

import type { Runtime } from '../runtime'
import { chatEventHandlers } from './chat'
import { connectionEventHandlers } from './connection'
import { officeEventHandlers } from './office'
import type { EventHandlers } from './types'

const eventHandlers: Partial<EventHandlers<ServerEventType>> = {
  ...connectionEventHandlers,
  ...officeEventHandlers,
  ...chatEventHandlers
}

type AnyEventHandler = (event: ServerEvent, runtime: Runtime) => void | Promise<void>

/** Ignores an event type without a handler, which a newer server may send. */
export async function applyEvent(event: ServerEvent, runtime: Runtime): Promise<void> {
  await (eventHandlers[event.type] as AnyEventHandler | undefined)?.(event, runtime)
}
