import { type KeyObject, verify } from 'node:crypto'

import type { PushPlatform } from '@oriel/contract/notifications/schemas'

import type { StandIn } from '../standIn'

export const MAX_PAYLOAD_BYTES = 4096

export type ReceivedPush = {
  platform: PushPlatform
  token: string
  title: string
  body: string
  path: string
  collapseId: string
  badge?: number
}

/** The state that the APNs and FCM stand-ins share. */
export type PushState = Pick<StandIn, 'isAvailable'> & {
  /** Newest first. */
  pushes: ReceivedPush[]
  /** Tokens of uninstalled apps, which both services report as unregistered. */
  deadTokens: Set<string>
}

export type PushService = Pick<StandIn, 'environment' | 'stop'>

type JsonObject = Record<string, unknown>

export function exportPrivateKey(privateKey: KeyObject): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString()
}

function decodeJwtSegment(segment: string): JsonObject {
  return JSON.parse(Buffer.from(segment, 'base64url').toString())
}

/** Verifies an ES256 or RS256 token independently of the library that signed it. */
export function verifyJwt(
  jwt: string,
  publicKey: KeyObject
): { header: JsonObject; claims: JsonObject } | undefined {
  const [header = '', claims = '', signature] = jwt.split('.')
  if (!signature) return undefined
  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url')
  )
  if (!isValid) return undefined
  return { header: decodeJwtSegment(header), claims: decodeJwtSegment(claims) }
}
