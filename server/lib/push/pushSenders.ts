import type { Settings } from '../settings'

export type PushSenders = object

export function createPushSenders(_settings: Settings): PushSenders {
  return {}
}
