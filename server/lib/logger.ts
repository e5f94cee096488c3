import type { FastifyRequest } from 'fastify'
import { type Logger, pino } from 'pino'

import { unwrapQueryError } from '../db/errors'

export type { Logger }

function serializeError(error: unknown): object {
  const cause = unwrapQueryError(error)
  if (!(cause instanceof Error)) return { message: String(cause) }
  // Other properties, such as a database error's `detail`, can contain user data.
  const { name, message, stack, code } = cause as NodeJS.ErrnoException
  return { name, code, message, stack }
}

// The route pattern replaces the URL, which can contain a pass token or a search text.
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip }
}

export function createLogger(level: string, destination?: NodeJS.WritableStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination)
}
