import { randomInt, randomUUID } from 'node:crypto'

import { authErrors } from '@oriel/contract/auth/schemas'
import { ApiError } from '@oriel/contract/errors'

/** An in-process `AuthApi` for `users`, without passkeys. Codes are delivered to `codesByEmail`. */
export function createAuthApiStandIn(users) {
  let sessionUser

  function createGrant() {
    if (!sessionUser) throw new ApiError(authErrors.session_expired)
    return {
      accessToken: randomUUID(),
      expiresIn: 900,
      user: sessionUser,
      serverTime: new Date().toISOString()
    }
  }

  const standIn = {
    codesByEmail: new Map<string, string>(),
    refreshCount: 0,
    /** While set, refresh and revocation reject with this error. */
    failure: undefined,
    hasSession: () => sessionUser !== undefined,
    async requestCode(email) {
      if (!users.some((user) => user.email === email)) throw new ApiError(authErrors.not_registered)
      standIn.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)))
    },
    async verifyCode(email, code) {
      if (standIn.codesByEmail.get(email) !== code) throw new ApiError(authErrors.code_invalid)
      standIn.codesByEmail.delete(email)
      sessionUser = users.find((user) => user.email === email)
      return createGrant()
    },
    async refreshSession() {
      standIn.refreshCount += 1
      if (standIn.failure) throw standIn.failure
      return createGrant()
    },
    async revokeSession() {
      if (standIn.failure) throw standIn.failure
      sessionUser = undefined
    }
  }
  return standIn
}
