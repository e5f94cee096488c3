import { authRoutes } from '@oriel/contract/auth/routes'
import type { SessionGrant, TokenTransport } from '@oriel/contract/auth/schemas'
import { passkeyRoutes } from '@oriel/contract/passkeys/routes'
import type { Assertion, RequestOptions } from '@oriel/contract/passkeys/schemas'

import { requestJson, type ServerAddress } from '../api/request'

/** An implementation keeps the refresh token to itself. */
export type AuthApi = {
  requestCode: (email: string) => Promise<void>
  verifyCode: (email: string, code: string, deviceName?: string) => Promise<SessionGrant>
  /** Fetches a challenge, has `createAssertion` sign it, and exchanges the result for a session. */
  verifyPasskey: (
    createAssertion: (options: RequestOptions) => Promise<Assertion>,
    deviceName?: string
  ) => Promise<SessionGrant>
  refreshSession: () => Promise<SessionGrant>
  revokeSession: () => Promise<void>
}

export type RefreshTokenStore = {
  transport: TokenTransport
  read: () => Promise<string | undefined>
  /** Deletes the stored token if `refreshToken` is undefined. */
  write: (refreshToken: string | undefined) => Promise<void>
}

export function createHttpAuthApi(server: ServerAddress, tokenStore: RefreshTokenStore): AuthApi {
  return {
    async requestCode(email) {
      await requestJson(server, authRoutes.requestCode, { body: { email } })
    },
    async verifyCode(email, code, deviceName) {
      const body = { email, code, deviceName, tokenTransport: tokenStore.transport }
      const grant = await requestJson(server, authRoutes.verifyCode, { body })
      await tokenStore.write(grant.refreshToken)
      return grant
    },
    async verifyPasskey(createAssertion, deviceName) {
      const challenge = await requestJson(server, passkeyRoutes.createSignInChallenge, {})
      const body = {
        challengeToken: challenge.challengeToken,
        credential: await createAssertion(challenge.options),
        deviceName,
        tokenTransport: tokenStore.transport
      }
      const grant = await requestJson(server, passkeyRoutes.verifyPasskey, { body })
      await tokenStore.write(grant.refreshToken)
      return grant
    },
    async refreshSession() {
      const body = { refreshToken: await tokenStore.read() }
      return requestJson(server, authRoutes.refreshSession, { body })
    },
    async revokeSession() {
      const body = { refreshToken: await tokenStore.read() }
      await requestJson(server, authRoutes.signOut, { body })
      await tokenStore.write(undefined)
    }
  }
}
