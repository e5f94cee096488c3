import type { EventHandlers } from './types'

export const amenityEventHandlers: EventHandlers<never> = {}
