import { authErrors } from '@oriel/contract/auth/schemas'
import { ApiError, type ErrorDefinition } from '@oriel/contract/errors'
import type { Locale } from '@oriel/contract/fields'
import { isAPIError } from 'better-auth/api'
import { and, eq, isNull } from 'drizzle-orm'
import type { FastifyRequest } from 'fastify'

import type { Context } from '../../context'
import { sessions } from '../../db/schema/auth'
import { users } from '../../db/schema/people'
import { assertBelowRateLimit, consumeRateLimit, resetRateLimit } from '../../lib/rateLimit'
import type { SessionViewer } from '../../lib/viewer'
import { getCurrentUser } from './currentUser'
import {
  ATTEMPTS_PER_ADDRESS,
  CODES_PER_ADDRESS,
  CODES_PER_CLIENT,
  FAILURES_PER_CLIENT
} from './limits'
import { getIssuedRefreshToken, signOut } from './sessions'
import { getSignInCodeMail } from './texts'

export type SignInClient = { ip: string; userAgent: string }

const ERRORS_BY_BETTER_AUTH_CODE: Record<string, ErrorDefinition> = {
  INVALID_OTP: authErrors.code_invalid,
  OTP_EXPIRED: authErrors.code_expired,
  TOO_MANY_ATTEMPTS: authErrors.code_attempts_exceeded
}

export function getSignInClient(request: FastifyRequest): SignInClient {
  return { ip: request.ip, userAgent: request.headers['user-agent']?.slice(0, 300) ?? '' }
}

async function getRegisteredUser(
  context: Context,
  client: SignInClient,
  email: string
): Promise<{ locale: Locale }> {
  await assertBelowRateLimit(context, FAILURES_PER_CLIENT, client.ip)
  const [user] = await context.database
    .select({ locale: users.locale })
    .from(users)
    .where(and(eq(users.email, email), isNull(users.deactivatedAt)))
  if (user) return user
  await consumeRateLimit(context, FAILURES_PER_CLIENT, client.ip)
  throw new ApiError(authErrors.not_registered)
}

export async function requestSignInCode(
  context: Context,
  client: SignInClient,
  email: string
): Promise<void> {
  const { locale } = await getRegisteredUser(context, client, email)
  await consumeRateLimit(context, CODES_PER_ADDRESS, email)
  await consumeRateLimit(context, CODES_PER_CLIENT, client.ip)
  const code = await context.auth.api.createVerificationOTP({ body: { email, type: 'sign-in' } })
  try {
    await context.mailer.send({ to: email, ...getSignInCodeMail(code)[locale] })
  } catch (error) {
    context.logger.error({ err: error }, 'sign-in code delivery failed')
    throw new ApiError(authErrors.code_delivery_failed)
  }
}

/** Consumes the code, creates a session and returns its refresh token. */
export async function verifySignInCode(
  context: Context,
  client: SignInClient,
  { email, code }: { email: string; code: string }
): Promise<string> {
  await getRegisteredUser(context, client, email)
  await consumeRateLimit(context, ATTEMPTS_PER_ADDRESS, email)
  try {
    const { headers } = await context.auth.api.signInEmailOTP({
      body: { email, otp: code },
      headers: new Headers({ 'user-agent': client.userAgent }),
      returnHeaders: true
    })
    await resetRateLimit(context, ATTEMPTS_PER_ADDRESS, email)
    await resetRateLimit(context, CODES_PER_ADDRESS, email)
    return getIssuedRefreshToken(headers)
  } catch (error) {
    const definition = isAPIError(error) && ERRORS_BY_BETTER_AUTH_CODE[error.body?.code ?? '']
    if (!definition) throw error
    await consumeRateLimit(context, FAILURES_PER_CLIENT, client.ip)
    throw new ApiError(definition)
  }
}

/** Consumes the code, and makes the viewer's session fresh again. */
export async function confirmSignInCode(
  context: Context,
  client: SignInClient,
  { viewer, code }: { viewer: SessionViewer; code: string }
): Promise<void> {
  const { email } = await getCurrentUser(context, viewer)
  // Better Auth consumes a code only by creating a session, which is not needed here.
  await signOut(context, { refreshToken: await verifySignInCode(context, client, { email, code }) })
  await context.database
    .update(sessions)
    .set({ createdAt: new Date() })
    .where(eq(sessions.id, viewer.sessionId))
}
