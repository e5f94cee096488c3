import { createPrivateKey } from 'node:crypto'
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2'
import { text as readText } from 'node:stream/consumers'

import { SignJWT } from 'jose'

import {
  isRetryableStatus,
  PUSH_REQUEST_TIMEOUT_MS,
  PUSH_TIME_TO_LIVE_SECONDS,
  type PushMessage,
  type PushResult,
  type PushSender
} from './pushSender'
import { TokenCache } from './TokenCache'

type ApnsOptions = { url: string; privateKey: string; keyId: string; teamId: string; topic: string }

// APNs refuses a provider token that is older than 60 minutes, or renewed within 20.
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000
const DEAD_TOKEN_REASONS = [
  'Unregistered',
  'ExpiredToken',
  'BadDeviceToken',
  'DeviceTokenNotForTopic'
]

function buildPayload({ title, body, kind, path, unreadCount }: PushMessage): string {
  return JSON.stringify({
    aps: { alert: { title, body }, badge: unreadCount, sound: 'default', 'thread-id': kind },
    // expo-notifications reads a notification's custom data from the top-level `body` key.
    body: { path }
  })
}

export class ApnsSender implements PushSender {
  private session?: ClientHttp2Session
  private readonly providerTokens = new TokenCache(
    () => this.signProviderToken(),
    PROVIDER_TOKEN_LIFETIME_MS
  )

  constructor(private readonly options: ApnsOptions) {}

  async send(deviceToken: string, message: PushMessage): Promise<PushResult> {
    const headers = {
      ':method': 'POST',
      ':path': `/3/device/${deviceToken}`,
      authorization: `bearer ${await this.providerTokens.getToken()}`,
      'apns-topic': this.options.topic,
      'apns-push-type': 'alert',
      'apns-priority': 10,
      'apns-expiration': Math.floor(Date.now() / 1000) + PUSH_TIME_TO_LIVE_SECONDS,
      'apns-collapse-id': message.notificationId
    }
    const { status, body } = await this.sendRequest(headers, buildPayload(message))
    if (status === 200) return { status: 'accepted' }
    if (isRetryableStatus(status)) throw new Error(`APNs responded with status ${status}: ${body}`)

    const { reason } = JSON.parse(body) as { reason: string }
    if (DEAD_TOKEN_REASONS.includes(reason)) return { status: 'dead_token' }
    if (reason !== 'ExpiredProviderToken') return { status: 'refused', reason }
    this.providerTokens.clear()
    throw new Error(`APNs responded with reason ${reason}`)
  }

  private signProviderToken(): Promise<string> {
    const { keyId, teamId, privateKey } = this.options
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setIssuedAt()
      .sign(createPrivateKey(privateKey))
  }

  /** APNs expects one long-lived connection. It does not keep the process alive. */
  private getSession(): ClientHttp2Session {
    if (!this.session || this.session.closed || this.session.destroyed) {
      this.session = connect(this.options.url)
      // A session error also fails each open stream, whose caller reports it.
      this.session.on('error', () => undefined).unref()
    }
    return this.session
  }

  private async sendRequest(
    headers: OutgoingHttpHeaders,
    payload: string
  ): Promise<{ status: number; body: string }> {
    const session = this.getSession()
    const signal = AbortSignal.timeout(PUSH_REQUEST_TIMEOUT_MS)
    const stream = session.request(headers, { signal }).end(payload)
    let status: number | undefined
    stream.once('response', (responseHeaders) => (status = responseHeaders[':status']))
    try {
      const body = await readText(stream)
      if (status === undefined) throw new Error('APNs closed the stream without a response')
      return { status, body }
    } catch (error) {
      // After a timeout the connection may be half-open, so the retry needs a new one.
      if (signal.aborted) session.destroy()
      throw error
    }
  }
}
