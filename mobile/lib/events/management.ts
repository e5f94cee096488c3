import type { EventHandlers } from './types'

export const managementEventHandlers: EventHandlers<never> = {}
