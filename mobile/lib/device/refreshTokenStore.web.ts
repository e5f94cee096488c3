import type { RefreshTokenStore } from '../session/authApi'

/** The browser holds the token in an HttpOnly cookie, which scripts can neither read nor write. */
export const refreshTokenStore: RefreshTokenStore = {
  transport: 'cookie',
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve()
}
