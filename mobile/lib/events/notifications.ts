import type { EventHandlers } from './types'

export const notificationEventHandlers: EventHandlers<never> = {}
