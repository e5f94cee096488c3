import { createSigner, createVerifier, TokenError } from 'fast-jwt'

export const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60

export type AccessTokens = {
  sign: (session: { id: string; userId: string }) => string
  /** Returns undefined if `accessToken` is missing, malformed, forged or expired. */
  getSessionId: (accessToken?: string) => string | undefined
}

export function createAccessTokens(key: Buffer): AccessTokens {
  const signToken = createSigner({
    key,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS * 1000
  })
  const verifyToken = createVerifier({ key, algorithms: ['HS256'] })
  return {
    sign: ({ id, userId }) => signToken({ sid: id, sub: userId }),
    getSessionId(accessToken = '') {
      try {
        return (verifyToken(accessToken) as { sid: string }).sid
      } catch (error) {
        if (error instanceof TokenError) return undefined
        throw error
      }
    }
  }
}
