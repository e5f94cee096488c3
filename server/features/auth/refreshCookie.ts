import type { SessionGrant, TokenTransport } from '@oriel/contract/auth/schemas'
import type { FastifyReply, FastifyRequest } from 'fastify'

import type { Context } from '../../context'
import { SESSION_LIFETIME_SECONDS } from './createAuth'

const COOKIE_NAME = 'oriel_refresh'
const COOKIE_OPTIONS = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const

export function getRefreshCookie(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE_NAME]
}

export function clearRefreshCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS)
}

/** Returns the response body. For `cookie`, moves the refresh token from it into the cookie. */
export function applyTokenTransport(
  { settings }: Context,
  reply: FastifyReply,
  grant: SessionGrant,
  transport: TokenTransport
): SessionGrant {
  if (transport === 'body') return grant
  const { refreshToken = '', ...body } = grant
  reply.setCookie(COOKIE_NAME, refreshToken, {
    ...COOKIE_OPTIONS,
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: SESSION_LIFETIME_SECONDS
  })
  return body
}
