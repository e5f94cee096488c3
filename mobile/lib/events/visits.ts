import type { EventHandlers } from './types'

export const visitEventHandlers: EventHandlers<never> = {}
