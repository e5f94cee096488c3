import { generateKeyPairSync } from 'node:crypto'
import { createServer, type IncomingHttpHeaders, type ServerHttp2Session } from 'node:http2'
import { buffer as readBuffer } from 'node:stream/consumers'

import { listenOnLoopback } from '../../ports'
import {
  exportPrivateKey,
  MAX_PAYLOAD_BYTES,
  type PushService,
  type PushState,
  verifyJwt
} from './pushService'

const KEY_PAIR = generateKeyPairSync('ec', { namedCurve: 'P-256' })
const KEY_ID = 'DEMOKEY001'
const TEAM_ID = 'DEMOTEAM01'
const TOPIC = 'app.oriel.tower'
const PROVIDER_TOKEN_LIFETIME_SECONDS = 3600
const MAX_COLLAPSE_ID_BYTES = 64

type ApnsResponse = [status: number, reason?: string]

function checkProviderToken(authorization = ''): ApnsResponse | undefined {
  const jwt = verifyJwt(authorization.replace(/^bearer /, ''), KEY_PAIR.publicKey)
  if (jwt?.header.alg !== 'ES256' || jwt.header.kid !== KEY_ID || jwt.claims.iss !== TEAM_ID) {
    return [403, 'InvalidProviderToken']
  }
  const ageSeconds = Date.now() / 1000 - Number(jwt.claims.iat)
  return ageSeconds < PROVIDER_TOKEN_LIFETIME_SECONDS ? undefined : [403, 'ExpiredProviderToken']
}

function receivePush(
  state: PushState,
  headers: IncomingHttpHeaders,
  payload: Buffer
): ApnsResponse {
  const token = headers[':path']?.match(/^\/3\/device\/([0-9a-f]+)$/)?.[1]
  const collapseId = String(headers['apns-collapse-id'] ?? '')
  if (!state.isAvailable) return [503, 'ServiceUnavailable']
  if (headers[':method'] !== 'POST') return [405, 'MethodNotAllowed']
  if (headers['apns-topic'] !== TOPIC) return [400, 'TopicDisallowed']
  if (headers['apns-push-type'] !== 'alert') return [400, 'InvalidPushType']
  if (Buffer.byteLength(collapseId) > MAX_COLLAPSE_ID_BYTES) return [400, 'BadCollapseId']
  if (payload.length > MAX_PAYLOAD_BYTES) return [413, 'PayloadTooLarge']
  if (!token) return [400, 'BadDeviceToken']
  if (state.deadTokens.has(token)) return [410, 'Unregistered']

  const { aps, body: data } = JSON.parse(payload.toString())
  state.pushes.unshift({
    platform: 'ios',
    token,
    title: aps.alert.title,
    body: aps.alert.body,
    path: data.path,
    collapseId,
    badge: aps.badge
  })
  return [200]
}

/** Serves APNs' provider API over cleartext HTTP/2. */
export async function startApnsService(state: PushState): Promise<PushService> {
  const sessions = new Set<ServerHttp2Session>()
  const server = createServer((request, response) => {
    const { headers } = request
    readBuffer(request)
      .then((payload) => {
        const [status, reason] =
          checkProviderToken(headers.authorization) ?? receivePush(state, headers, payload)
        response.writeHead(status).end(reason ? JSON.stringify({ reason }) : '')
      })
      .catch((error: Error) => response.destroy(error))
  })
  server.on('session', (session) => {
    sessions.add(session)
    session.once('close', () => sessions.delete(session))
  })
  return {
    environment: {
      APNS_URL: `http://127.0.0.1:${await listenOnLoopback(server)}`,
      APNS_PRIVATE_KEY: exportPrivateKey(KEY_PAIR.privateKey),
      APNS_KEY_ID: KEY_ID,
      APNS_TEAM_ID: TEAM_ID,
      APNS_TOPIC: TOPIC
    },
    async stop() {
      for (const session of sessions) session.destroy()
      await new Promise((resolve) => server.close(resolve))
    }
  }
}
