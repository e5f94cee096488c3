import type { EventHandlers } from './types'

export const noticeEventHandlers: EventHandlers<never> = {}
