import { z } from 'zod'

export const SOCKET_PATH = '/ws'
/** The client offers the subprotocols `oriel, <access token>`, which keeps the token out of URLs. */
export const SOCKET_SUBPROTOCOL = 'oriel'
export const HEARTBEAT_INTERVAL_MS = 15_000

export const SOCKET_CLOSE_CODES = {
  /** The server is stopping, or lost its event feed. Reconnect and refetch. */
  tryAgainLater: 1013,
  /** The session was revoked or the user's role changed. Refresh the access token first. */
  reauthenticate: 4401,
  rateLimited: 4429
} as const

export const connectionEvents = {
  /** The first frame of a connection. Every event committed after it is delivered. */
  ready: z.object({ serverTime: z.string() }),
  /** The answer to a client's `ping`. */
  pong: z.object({ serverTime: z.string() }),
  /** The answer to a frame that is not JSON or has an unknown `type`. */
  error: z.object({ code: z.string() })
}
