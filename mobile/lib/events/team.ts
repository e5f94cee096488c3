import type { EventHandlers } from './types'

export const teamEventHandlers: EventHandlers<never> = {}
