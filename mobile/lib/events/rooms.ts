import type { EventHandlers } from './types'

export const roomEventHandlers: EventHandlers<never> = {}
