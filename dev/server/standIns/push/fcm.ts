import { generateKeyPairSync, randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import { text as readText } from 'node:stream/consumers'

import { listenOnLoopback } from '../../ports'
import {
  exportPrivateKey,
  MAX_PAYLOAD_BYTES,
  type PushService,
  type PushState,
  verifyJwt
} from './pushService'

const KEY_PAIR = generateKeyPairSync('rsa', { modulusLength: 2048 })
const PROJECT_ID = 'oriel-demo'
const CLIENT_EMAIL = 'push@oriel-demo.example'
const ACCESS_TOKEN = randomUUID()
const TOKEN_PATH = '/token'
const SEND_PATH = `/v1/projects/${PROJECT_ID}/messages:send`

type FcmResponse = [status: number, body: object]

function createErrorResponse(code: number, message: string, errorCode?: string): FcmResponse {
  const details = errorCode && [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }
  ]
  return [code, { error: { code, message, details } }]
}

function issueAccessToken(form: URLSearchParams, tokenUrl: string): FcmResponse {
  const claims = verifyJwt(form.get('assertion') ?? '', KEY_PAIR.publicKey)?.claims
  const isValid =
    form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
    claims?.iss === CLIENT_EMAIL &&
    claims.aud === tokenUrl &&
    claims.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
    Number(claims.exp) > Date.now() / 1000
  if (!isValid) return [400, { error: 'invalid_grant' }]
  return [200, { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3599 }]
}

function receivePush(state: PushState, payload: string): FcmResponse {
  const { token, data } = JSON.parse(payload).message
  if (Object.values(data).some((value) => typeof value !== 'string')) {
    return createErrorResponse(400, "Invalid value at 'message.data' (TYPE_STRING)")
  }
  if (Buffer.byteLength(JSON.stringify(data)) > MAX_PAYLOAD_BYTES) {
    return createErrorResponse(400, 'Android message is too big', 'INVALID_ARGUMENT')
  }
  if (!token.includes(':')) {
    const message = 'The registration token is not a valid FCM registration token'
    return createErrorResponse(400, message, 'INVALID_ARGUMENT')
  }
  if (state.deadTokens.has(token)) {
    return createErrorResponse(404, 'Requested entity was not found.', 'UNREGISTERED')
  }
  state.pushes.unshift({
    platform: 'android',
    token,
    title: data.title,
    body: data.message,
    path: JSON.parse(data.body).path,
    collapseId: data.tag
  })
  return [200, { name: `projects/${PROJECT_ID}/messages/${randomUUID()}` }]
}

async function handleRequest(state: PushState, request: IncomingMessage): Promise<FcmResponse> {
  const { method, url, headers } = request
  const payload = await readText(request)
  if (!state.isAvailable) return createErrorResponse(503, 'Unavailable', 'UNAVAILABLE')
  if (method === 'POST' && url === TOKEN_PATH) {
    return issueAccessToken(new URLSearchParams(payload), `http://${headers.host}${TOKEN_PATH}`)
  }
  if (method !== 'POST' || url !== SEND_PATH) return createErrorResponse(404, 'Not found')
  if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
    return createErrorResponse(401, 'Request had invalid authentication credentials.')
  }
  return receivePush(state, payload)
}

/** Serves FCM's HTTP v1 API and Google's OAuth token endpoint. */
export async function startFcmService(state: PushState): Promise<PushService> {
  const server = createServer((request, response) => {
    handleRequest(state, request)
      .then(([status, body]) =>
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body))
      )
      .catch((error: Error) => response.destroy(error))
  })
  const url = `http://127.0.0.1:${await listenOnLoopback(server)}`
  return {
    environment: {
      FCM_URL: url,
      FCM_TOKEN_URL: url + TOKEN_PATH,
      FCM_PRIVATE_KEY: exportPrivateKey(KEY_PAIR.privateKey),
      FCM_CLIENT_EMAIL: CLIENT_EMAIL,
      FCM_PROJECT_ID: PROJECT_ID
    },
    async stop() {
      server.closeAllConnections()
      await once(server.close(), 'close')
    }
  }
}
