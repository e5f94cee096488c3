import { sep } from 'node:path'

import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const WEB_APP_PATH = '/app'
const CONTENT_HASHED_DIRECTORIES = ['_expo', 'assets']

/** Serves the exported browser app from `directory`. Every screen's address returns its page. */
export async function registerWebApp(app: FastifyInstance, directory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: directory,
    prefix: `${WEB_APP_PATH}/`,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const isImmutable = CONTENT_HASHED_DIRECTORIES.some((name) => path.includes(sep + name + sep))
      reply.header('cache-control', isImmutable ? 'max-age=31536000, immutable' : 'no-cache')
    }
  })
  const options = { schema: { hide: true } }
  app.get('/', options, (_request, reply) => reply.redirect(`${WEB_APP_PATH}/`))
  for (const url of [WEB_APP_PATH, `${WEB_APP_PATH}/*`]) {
    app.get(url, options, (request, reply) => {
      // A script of an earlier release must fail as missing, instead of being parsed as the page.
      const isFile = CONTENT_HASHED_DIRECTORIES.includes(request.url.split('/')[2] ?? '')
      return isFile ? reply.callNotFound() : reply.sendFile('index.html')
    })
  }
}
