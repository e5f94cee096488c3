import type { EventHandlers } from './types'

export const invoiceEventHandlers: EventHandlers<never> = {}
