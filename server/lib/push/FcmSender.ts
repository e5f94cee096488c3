import { createPrivateKey } from 'node:crypto'

import { SignJWT } from 'jose'
import { z } from 'zod'

import {
  isRetryableStatus,
  PUSH_REQUEST_TIMEOUT_MS,
  PUSH_TIME_TO_LIVE_SECONDS,
  type PushMessage,
  type PushResult,
  type PushSender
} from './pushSender'
import { TokenCache } from './TokenCache'

type FcmOptions = {
  url: string
  tokenUrl: string
  privateKey: string
  clientEmail: string
  projectId: string
}

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging'
// Google's access tokens expire after 60 minutes.
const ACCESS_TOKEN_LIFETIME_MS = 50 * 60_000
const DEAD_TOKEN_CODES = ['UNREGISTERED', 'SENDER_ID_MISMATCH']

const tokenResponseSchema = z.object({ access_token: z.string() })
const errorResponseSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().default('') })).default([])
  })
})

// expo-notifications presents a data message by these keys, and reads custom data from `body`.
function buildPayload(token: string, message: PushMessage): string {
  return JSON.stringify({
    message: {
      token,
      android: { priority: 'HIGH', ttl: `${PUSH_TIME_TO_LIVE_SECONDS}s` },
      data: {
        title: message.title,
        message: message.body,
        channelId: message.kind,
        tag: message.notificationId,
        body: JSON.stringify({ path: message.path })
      }
    }
  })
}

function parseRefusal(json: unknown): PushResult {
  const { message, details } = errorResponseSchema.parse(json).error
  // A malformed token shares INVALID_ARGUMENT with a malformed payload. Only the message differs.
  const isDeadToken =
    details.some(({ errorCode }) => DEAD_TOKEN_CODES.includes(errorCode)) ||
    message.includes('not a valid FCM registration token')
  return isDeadToken ? { status: 'dead_token' } : { status: 'refused', reason: message }
}

export class FcmSender implements PushSender {
  private readonly accessTokens = new TokenCache(
    () => this.fetchAccessToken(),
    ACCESS_TOKEN_LIFETIME_MS
  )

  constructor(private readonly options: FcmOptions) {}

  async send(deviceToken: string, message: PushMessage): Promise<PushResult> {
    const { url, projectId } = this.options
    const response = await fetch(new URL(`/v1/projects/${projectId}/messages:send`, url), {
      method: 'POST',
      headers: {
        authorization: `Bearer ${await this.accessTokens.getToken()}`,
        'content-type': 'application/json'
      },
      body: buildPayload(deviceToken, message),
      signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS)
    })
    const { status } = response
    const body = await response.text()
    if (response.ok) return { status: 'accepted' }
    if (status === 401) this.accessTokens.clear()
    if (status === 401 || isRetryableStatus(status)) {
      throw new Error(`FCM responded with status ${status}`)
    }
    return parseRefusal(JSON.parse(body))
  }

  private async fetchAccessToken(): Promise<string> {
    const { tokenUrl, clientEmail, privateKey } = this.options
    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(createPrivateKey(privateKey))
    const response = await fetch(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion
      }),
      signal: AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS)
    })
    const body = await response.text()
    if (!response.ok) {
      throw new Error(`FCM_TOKEN_URL responded with status ${response.status}: ${body}`)
    }
    return tokenResponseSchema.parse(JSON.parse(body)).access_token
  }
}
