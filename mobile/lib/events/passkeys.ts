import type { EventHandlers } from './types'

export const passkeyEventHandlers: EventHandlers<never> = {}
