import type { EventHandlers } from './types'

export const plannedChangeEventHandlers: EventHandlers<never> = {}
