import type { EventHandlers } from './types'

export const membershipEventHandlers: EventHandlers<never> = {}
