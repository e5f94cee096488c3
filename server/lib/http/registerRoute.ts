import { ApiError, commonErrors, errorBodySchema } from '@oriel/contract/errors'
import type { Route } from '@oriel/contract/route'
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify'
import { z } from 'zod'

import type { Authenticate, Context } from '../../context'
import type { SessionViewer } from '../viewer'
import { assertSupportedAppVersion } from './appVersionCheck'
import type { BoundRoute, FileResponse } from './handlers'

declare module 'fastify' {
  interface FastifyRequest {
    viewer: SessionViewer | null
  }
}

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
}

function buildSuccessSchema({ response }: Route): Record<number, z.ZodType> {
  if (response === undefined) return { 204: z.undefined() }
  return { 200: response === 'file' ? z.string().meta({ format: 'binary' }) : response }
}

function buildSchema(route: Route): FastifySchema {
  return {
    summary: route.summary,
    ...(route.access !== 'public' && {
      description: `Roles: ${route.access.join(', ')}`,
      security: [{ accessToken: [] }]
    }),
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...buildSuccessSchema(route), default: errorBodySchema }
  }
}

function sendFile(reply: FastifyReply, file: FileResponse): FastifyReply {
  if (file.fileName) {
    const safeName = file.fileName.replace(/[^\w.-]+/g, '_')
    reply.header('content-disposition', `attachment; filename="${safeName}"`)
  }
  return reply.type(file.contentType).send(file.content)
}

export function registerRoute(
  app: FastifyInstance,
  { route, handler }: BoundRoute,
  context: Context,
  authenticate: Authenticate
): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: buildSchema(route),
    bodyLimit: route.upload?.maxBytes,
    // Runs before the body is read, so an unauthorized upload is refused at once.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store')
      assertSupportedAppVersion(request, context.settings)
      if (route.access === 'public') return
      request.viewer = await authenticate(context, getBearerToken(request))
      if (!route.access.includes(request.viewer.accessRole)) {
        throw new ApiError(commonErrors.forbidden)
      }
    },
    async preValidation(request) {
      request.body ??= route.upload ? Buffer.alloc(0) : {}
    },
    async handler(request, reply) {
      const { viewer, params, query, body } = request
      const result = await handler({ context, request, reply, viewer, params, query, body })
      if (route.response === 'file') return sendFile(reply, result as FileResponse)
      return route.response ? reply.send(result) : reply.status(204).send()
    }
  })
}
