import type { EventHandlers } from './types'

export const paymentEventHandlers: EventHandlers<never> = {}
