import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions
} from '@oriel/contract/passkeys/schemas'

export type AuthenticatorFailure = 'cancelled' | 'duplicate' | 'missing' | 'failed'

export class AuthenticatorError extends Error {
  constructor(
    readonly failure: AuthenticatorFailure,
    options?: ErrorOptions
  ) {
    super(`authenticator reported "${failure}"`, options)
  }
}

// A browser reports the cause in the error's name, iOS in its code and Android in its message.
const FAILURE_PATTERNS: [AuthenticatorFailure, RegExp][] = [
  ['cancelled', /NotAllowedError|AbortError|user_?cancelled/i],
  ['duplicate', /InvalidStateError/],
  ['missing', /NoCredentials/]
]

async function requestCredential<Credential>(
  request: (library: typeof import('react-native-passkeys')) => Promise<Credential | null>
): Promise<Credential> {
  try {
    // Imported on demand, because the import throws where the native module is missing.
    const credential = await request(await import('react-native-passkeys'))
    if (!credential) throw new Error('credential is null')
    return credential
  } catch (cause) {
    const { name, code, message } = cause as Error & { code?: string }
    const match = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(`${name} ${code} ${message}`))
    throw new AuthenticatorError(match?.[0] ?? 'failed', { cause })
  }
}

export function createAttestation(options: CreationOptions): Promise<Attestation> {
  return requestCredential((library) => library.create(options))
}

export function createAssertion(options: RequestOptions): Promise<Assertion> {
  return requestCredential((library) => library.get(options))
}
