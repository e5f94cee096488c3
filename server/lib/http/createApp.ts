import fastifyCookie from '@fastify/cookie'
import fastifyCors from '@fastify/cors'
import fastifyRateLimit from '@fastify/rate-limit'
import fastifySwagger from '@fastify/swagger'
import { ApiError, commonErrors } from '@oriel/contract/errors'
import { getFieldErrorCode } from '@oriel/contract/validation'
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import type { z } from 'zod'

import type { Authenticate, Context } from '../../context'
import packageJson from '../../package.json' with { type: 'json' }
import { drainRequestsOnClose } from './drainRequests'
import { sendError } from './errorHandler'
import { registerRoute } from './registerRoute'
import { registerSecurityHeaders } from './securityHeaders'

const MAX_JSON_BODY_BYTES = 256 * 1024
// Public routes are limited per IP address, which a whole office shares.
const PUBLIC_LIMIT_MULTIPLIER = 10

function setZodCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input, { error: getFieldErrorCode })
    return result.success ? { value: result.data } : { error: result.error }
  })
  // Parsing strips every property that the response schema does not name.
  app.setSerializerCompiler<z.ZodType>(
    ({ schema }) =>
      (output) =>
        JSON.stringify(schema.parse(output))
  )
}

async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Oriel API', version: packageJson.version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } }
    },
    transform: jsonSchemaTransform
  })
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger())
}

export async function createApp(
  context: Context,
  authenticate: Authenticate
): Promise<FastifyInstance> {
  const { settings, features } = context
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_JSON_BODY_BYTES,
    forceCloseConnections: true,
    frameworkErrors: sendError
  })
  drainRequestsOnClose(app)
  setZodCompilers(app)
  app.decorateRequest('viewer', null)
  app.setErrorHandler(sendError)
  app.setNotFoundHandler((request, reply) =>
    sendError(new ApiError(commonErrors.not_found), request, reply)
  )

  await registerSecurityHeaders(app, settings)
  await app.register(fastifyCookie)
  await app.register(fastifyCors, {
    origin: settings.APP_ORIGINS,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600
  })
  await app.register(fastifyRateLimit, {
    hook: 'preParsing',
    timeWindow: '1 minute',
    keyGenerator: (request) => request.viewer?.userId ?? request.ip,
    max: (request) =>
      settings.USER_REQUESTS_PER_MINUTE * (request.viewer ? 1 : PUBLIC_LIMIT_MULTIPLIER)
  })
  await registerOpenApi(app)

  const boundRoutes = features.flatMap((feature) => feature.routes)
  for (const bound of boundRoutes.filter(({ route }) => !route.upload)) {
    registerRoute(app, bound, context, authenticate)
  }
  await app.register(async (uploadScope) => {
    uploadScope.removeAllContentTypeParsers()
    uploadScope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body)
    )
    for (const bound of boundRoutes.filter(({ route }) => route.upload)) {
      registerRoute(uploadScope, bound, context, authenticate)
    }
  })
  return app
}
