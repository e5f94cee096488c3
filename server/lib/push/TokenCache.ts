/** Reuses a bearer token for `lifetimeMs`. Concurrent callers share one `createToken` call. */
export class TokenCache {
  private entry?: { token: Promise<string>; expiresAtMs: number }

  constructor(
    private readonly createToken: () => Promise<string>,
    private readonly lifetimeMs: number
  ) {}

  getToken(): Promise<string> {
    if (!this.entry || Date.now() >= this.entry.expiresAtMs) {
      const token = this.createToken()
      token.catch(() => this.clear())
      this.entry = { token, expiresAtMs: Date.now() + this.lifetimeMs }
    }
    return this.entry.token
  }

  clear(): void {
    this.entry = undefined
  }
}
