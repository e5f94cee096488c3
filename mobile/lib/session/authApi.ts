import { authRoutes } from '@oriel/contract/auth/routes'
import type { SessionGrant, TokenTransport } from '@oriel/contract/auth/schemas'

import { requestJson, type ServerAddress } from '../api/request'

/** An implementation keeps the refresh token to itself. */
export type AuthApi = {
  requestCode: (email: string) => Promise<void>
  verifyCode: (email: string, code: string) => Promise<SessionGrant>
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
    async verifyCode(email, code) {
      const body = { email, code, tokenTransport: tokenStore.transport }
      const grant = await requestJson(server, authRoutes.verifyCode, { body })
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
