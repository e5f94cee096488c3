import { authErrors, type SessionGrant } from '@oriel/contract/auth/schemas'
import { ApiError } from '@oriel/contract/errors'

import type { ServerClock } from '../realtime/ServerClock'
import { sessionActions } from '../store/sessionSlice'
import type { AppStore } from '../store/store'
import type { AuthApi } from './authApi'

const EXPIRY_MARGIN_MS = 30_000

/** Owns the access token, and moves the store between signed in, expired and signed out. */
export class Session {
  /** Incremented by every sign-in and sign-out, to discard responses of an earlier session. */
  generation = 0
  private accessToken?: { value: string; expiresAtMs: number }
  private pendingRefresh?: Promise<string>
  private pendingRevocation?: Promise<void>

  constructor(
    private readonly authApi: AuthApi,
    private readonly store: AppStore,
    private readonly clock: ServerClock
  ) {}

  /** Returns a valid token. Concurrent callers share one refresh. */
  async getAccessToken(): Promise<string> {
    if (!this.store.getState().session.user) throw new ApiError(authErrors.session_expired)
    if (this.accessToken && Date.now() < this.accessToken.expiresAtMs) return this.accessToken.value
    this.pendingRefresh ??= this.refreshAccessToken()
    return this.pendingRefresh
  }

  invalidateAccessToken(rejectedToken: string): void {
    if (this.accessToken?.value === rejectedToken) this.accessToken = undefined
  }

  async signIn(requestGrant: (authApi: AuthApi) => Promise<SessionGrant>): Promise<void> {
    // The new refresh token replaces the one that the revocation needs.
    await this.sendPendingRevocation()
    const grant = await requestGrant(this.authApi)
    this.startGeneration()
    this.applyGrant(grant)
    this.store.dispatch(sessionActions.signedIn(grant.user))
  }

  /** Takes effect on the device at once. Call `sendPendingRevocation` to tell the server. */
  signOut(): void {
    this.startGeneration()
    this.store.dispatch(sessionActions.signedOut())
  }

  async sendPendingRevocation(): Promise<void> {
    if (!this.store.getState().session.isRevocationPending) return
    this.pendingRevocation ??= this.authApi.revokeSession()
    try {
      await this.pendingRevocation
      this.store.dispatch(sessionActions.revocationSent())
    } finally {
      this.pendingRevocation = undefined
    }
  }

  private startGeneration(): void {
    this.generation += 1
    this.accessToken = undefined
    this.pendingRefresh = undefined
  }

  private applyGrant({ accessToken, expiresIn, serverTime }: SessionGrant): void {
    // A grant precedes every other response, so a form's default dates do not wait for the socket.
    this.clock.synchronize(serverTime)
    const expiresAtMs = Date.now() + expiresIn * 1000 - EXPIRY_MARGIN_MS
    this.accessToken = { value: accessToken, expiresAtMs }
  }

  private async refreshAccessToken(): Promise<string> {
    const { generation } = this
    try {
      const grant = await this.authApi.refreshSession()
      // Browser tabs share the refresh cookie, so it can belong to a user of another tab.
      const isSameUser = grant.user.id === this.store.getState().session.user?.id
      if (generation !== this.generation || !isSameUser)
        throw new ApiError(authErrors.session_expired)
      this.applyGrant(grant)
      this.store.dispatch(sessionActions.userUpdated(grant.user))
      return grant.accessToken
    } catch (error) {
      const isRefused = error instanceof ApiError && error.status === 401
      if (isRefused && generation === this.generation) {
        this.startGeneration()
        this.store.dispatch(sessionActions.expired())
      }
      throw error
    } finally {
      if (generation === this.generation) this.pendingRefresh = undefined
    }
  }
}
