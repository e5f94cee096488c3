import { PUSH_PLATFORMS, type PushPlatform } from '@oriel/contract/notifications/schemas'

import type { Settings } from '../settings'
import { ApnsSender } from './ApnsSender'
import { FcmSender } from './FcmSender'
import type { PushSender } from './pushSender'

/** A platform without credentials has no sender. */
export type PushSenders = Partial<Record<PushPlatform, PushSender>>

function createApnsSender({
  APNS_URL: url,
  APNS_PRIVATE_KEY: privateKey,
  APNS_KEY_ID: keyId,
  APNS_TEAM_ID: teamId,
  APNS_TOPIC: topic
}: Settings): PushSender | undefined {
  if (!privateKey || !keyId || !teamId || !topic) return undefined
  return new ApnsSender({ url, privateKey, keyId, teamId, topic })
}

function createFcmSender({
  FCM_URL: url,
  FCM_TOKEN_URL: tokenUrl,
  FCM_PRIVATE_KEY: privateKey,
  FCM_CLIENT_EMAIL: clientEmail,
  FCM_PROJECT_ID: projectId
}: Settings): PushSender | undefined {
  if (!privateKey || !clientEmail || !projectId) return undefined
  return new FcmSender({ url, tokenUrl, privateKey, clientEmail, projectId })
}

export function createPushSenders(settings: Settings): PushSenders {
  return { ios: createApnsSender(settings), android: createFcmSender(settings) }
}

export function listPushPlatforms(senders: PushSenders): PushPlatform[] {
  return PUSH_PLATFORMS.filter((platform) => senders[platform])
}
