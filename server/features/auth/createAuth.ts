import { createHmac, randomUUID } from 'node:crypto'

import { passkey } from '@better-auth/passkey'
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, CODE_MAX_ATTEMPTS } from '@oriel/contract/auth/schemas'
import { drizzleAdapter } from 'better-auth/adapters/drizzle'
import { betterAuth } from 'better-auth/minimal'
import { bearer } from 'better-auth/plugins/bearer'
import { emailOTP } from 'better-auth/plugins/email-otp'

import type { Database } from '../../db/connection'
import { accounts, sessions, verifications } from '../../db/schema/auth'
import { passkeys } from '../../db/schema/passkeys'
import { users } from '../../db/schema/people'
import type { Settings } from '../../lib/settings'
import { getPasskeyOrigins } from '../passkeys/associations'
import { type AccessTokens, createAccessTokens } from './accessTokens'
import { createSessionViewerLoader, type SessionViewerLoader } from './viewers'

const SECONDS_PER_DAY = 86_400
/** A session expires after this long without a refresh. */
export const SESSION_LIFETIME_SECONDS = 30 * SECONDS_PER_DAY
/** A session can add a passkey for this long after its `createdAt`. */
export const SESSION_FRESH_SECONDS = SECONDS_PER_DAY

export type Auth = {
  /** Better Auth's server API. None of its HTTP routes is mounted. */
  api: ReturnType<typeof createBetterAuth>['api']
  accessTokens: AccessTokens
  loadSessionViewer: SessionViewerLoader
}

function computeKeyedHash(settings: Settings, value: string): Buffer {
  return createHmac('sha256', settings.AUTH_SECRET).update(value).digest()
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Better Auth infers its API from the plugins.
function createBetterAuth(database: Database, settings: Settings) {
  return betterAuth({
    appName: 'Oriel',
    baseURL: settings.PUBLIC_URL,
    secret: settings.AUTH_SECRET,
    telemetry: { enabled: false },
    // Its log lines can contain bound query values. Thrown errors reach the server's own logger.
    logger: { disabled: true },
    database: drizzleAdapter(database, {
      provider: 'pg',
      schema: {
        user: users,
        session: sessions,
        verification: verifications,
        account: accounts,
        passkey: passkeys
      }
    }),
    advanced: { database: { generateId: () => randomUUID() } },
    session: {
      expiresIn: SESSION_LIFETIME_SECONDS,
      updateAge: SECONDS_PER_DAY,
      freshAge: SESSION_FRESH_SECONDS
    },
    plugins: [
      // Without the signature, a token read from the sessions table would sign in.
      bearer({ requireSignature: true }),
      emailOTP({
        disableSignUp: true,
        otpLength: CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MINUTES * 60,
        allowedAttempts: CODE_MAX_ATTEMPTS,
        // An unkeyed hash of six digits is reversible by enumeration.
        storeOTP: {
          hash: async (code) => computeKeyedHash(settings, `code:${code}`).toString('hex')
        },
        // Better Auth swallows this callback's errors, so signInCodes.ts delivers codes itself.
        sendVerificationOTP: () => Promise.reject(new Error('call requestSignInCode instead'))
      }),
      passkey({
        origin: getPasskeyOrigins(settings),
        // Sign-in asks for no address, and possession of an unlocked device must not be enough.
        authenticatorSelection: { residentKey: 'required', userVerification: 'required' }
      })
    ]
  })
}

export function createAuth(database: Database, settings: Settings): Auth {
  return {
    api: createBetterAuth(database, settings).api,
    accessTokens: createAccessTokens(computeKeyedHash(settings, 'access-token-key')),
    loadSessionViewer: createSessionViewerLoader(database)
  }
}
