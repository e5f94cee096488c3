import { ApiError, commonErrors } from '@oriel/contract/errors'
import { errors, jwtVerify, SignJWT } from 'jose'

import type { Context } from '../../context'
import type { SessionViewer } from '../../lib/viewer'

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60

export async function signAccessToken(
  { auth }: Pick<Context, 'auth'>,
  session: { id: string; userId: string }
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setIssuedAt()
    .setExpirationTime(`${ACCESS_TOKEN_LIFETIME_SECONDS}s`)
    .sign(await auth.accessTokenKey)
}

/** Returns undefined if `accessToken` is missing, malformed, forged or expired. */
export async function getTokenSessionId(
  { auth }: Context,
  accessToken = ''
): Promise<string | undefined> {
  try {
    const key = await auth.accessTokenKey
    const { payload } = await jwtVerify<{ sid: string }>(accessToken, key, {
      algorithms: ['HS256']
    })
    return payload.sid
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined
    throw error
  }
}

export async function authenticate(context: Context, accessToken?: string): Promise<SessionViewer> {
  const sessionId = await getTokenSessionId(context, accessToken)
  const viewer = sessionId && (await context.auth.loadSessionViewer(sessionId))
  if (!viewer) throw new ApiError(commonErrors.unauthenticated)
  return viewer
}
