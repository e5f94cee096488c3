import { type IncomingMessage, type Server, STATUS_CODES } from 'node:http'
import type { Duplex } from 'node:stream'

import { ApiError, commonErrors } from '@oriel/contract/errors'
import {
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  SOCKET_PATH,
  SOCKET_SUBPROTOCOL
} from '@oriel/contract/socket'
import { type RawData, type WebSocket, WebSocketServer } from 'ws'

import type { Authenticate, Context } from '../../context'
import type { SessionViewer } from '../viewer'
import { Connection } from './Connection'

const SOCKET_SERVER_OPTIONS = {
  noServer: true,
  clientTracking: false,
  maxPayload: 64 * 1024,
  closeTimeout: 2000,
  handleProtocols: (): string => SOCKET_SUBPROTOCOL
}

function parseFrame(data: RawData): Record<string, unknown> {
  try {
    return Object(JSON.parse(data.toString())) as Record<string, unknown>
  } catch {
    return {}
  }
}

async function handleFrame(context: Context, connection: Connection, data: RawData): Promise<void> {
  // A closing socket still emits frames, and its session may have been revoked.
  if (!connection.isOpen) return
  if (!connection.consumeFrameQuota()) return connection.close(SOCKET_CLOSE_CODES.rateLimited)
  const frame = parseFrame(data)
  const handler = typeof frame.type === 'string' && context.hub.frameHandlers.get(frame.type)
  if (!handler) return connection.send({ type: 'error', code: commonErrors.invalid_input.code })
  try {
    await handler(connection, frame)
  } catch (error) {
    context.logger.error({ err: error, frameType: frame.type }, 'frame handler failed')
  }
}

function addConnection(
  context: Context,
  viewer: SessionViewer,
  socket: WebSocket,
  stream: Duplex
): void {
  const connection = new Connection(viewer, socket, stream)
  socket.on('message', (data) => void handleFrame(context, connection, data))
  socket.on('error', (error) => context.logger.debug({ err: error }, 'socket protocol error'))
  socket.on('close', () => context.hub.remove(connection))
  context.hub.add(connection)
  connection.send({ type: 'ready', serverTime: context.clock.now() })
}

function getAccessToken(request: IncomingMessage): string | undefined {
  const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/\s*,\s*/) ?? []
  return protocol === SOCKET_SUBPROTOCOL ? token : undefined
}

/** Serves the WebSocket endpoint on `httpServer`. Returns a function that closes it. */
export function attachSocketServer(
  httpServer: Server,
  context: Context,
  authenticate: Authenticate
): () => void {
  const { hub, listener, clock } = context
  const socketServer = new WebSocketServer(SOCKET_SERVER_OPTIONS)

  async function upgradeRequest(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer
  ): Promise<void> {
    if (request.url?.split('?')[0] !== SOCKET_PATH) throw new ApiError(commonErrors.not_found)
    const { disconnectVersion } = hub
    const viewer = await authenticate(context, getAccessToken(request))
    if (!listener.isConnected) throw new ApiError(commonErrors.unavailable)
    // A revocation that arrived during the lookup could not close this socket, so look up again.
    if (hub.disconnectVersion !== disconnectVersion) return upgradeRequest(request, stream, head)
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      addConnection(context, viewer, socket, stream)
    )
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy())
    upgradeRequest(request, stream, head).catch((error: unknown) => {
      const status = error instanceof ApiError ? error.status : commonErrors.unavailable.status
      const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`
      stream.end(response, () => stream.destroy())
    })
  })

  hub.frameHandlers.set('ping', (connection) =>
    connection.send({ type: 'pong', serverTime: clock.now() })
  )
  const heartbeatTimer = setInterval(() => {
    for (const connection of hub.getConnections(['tower'])) connection.checkHeartbeat()
  }, 2 * HEARTBEAT_INTERVAL_MS)

  return () => {
    clearInterval(heartbeatTimer)
    socketServer.close()
    hub.requestResync()
  }
}
