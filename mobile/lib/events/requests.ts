import type { EventHandlers } from './types'

export const requestEventHandlers: EventHandlers<never> = {}
