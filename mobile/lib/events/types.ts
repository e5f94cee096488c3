import type { ServerEvent, ServerEventType } from '@oriel/contract/events'

import type { Runtime } from '../runtime'

/** After a handler has run, the cache must equal what a fresh fetch returns. */
export type EventHandlers<Type extends ServerEventType> = {
  [T in Type]: (event: ServerEvent<T>, runtime: Runtime) => void | Promise<void>
}
