import { authErrors } from '@oriel/contract/auth/schemas'
import { ApiError, commonErrors, type ErrorDefinition } from '@oriel/contract/errors'
import {
  type Assertion,
  type Attestation,
  type CreationOptions,
  type Passkey,
  passkeyErrors,
  type RequestOptions
} from '@oriel/contract/passkeys/schemas'
import { isAPIError } from 'better-auth/api'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { sessions } from '../../db/schema/auth'
import { passkeys } from '../../db/schema/passkeys'
import { consumeRateLimit } from '../../lib/rateLimit'
import type { SessionViewer } from '../../lib/viewer'
import { getCurrentDevice } from '../auth/devices'
import { CHALLENGES_PER_CLIENT } from '../auth/limits'
import { createSessionHeaders, getIssuedRefreshToken, revokeSessions } from '../auth/sessions'
import type { SignInClient } from '../auth/signInCodes'
import { dismissPasskeyOffer, publishPasskeysUpdated, toPasskey } from './passkeys'

type Challenge<Options> = { challengeToken: string; options: Options }
type ChallengeResponse<Credential> = { challengeToken: string; credential: Credential }

const ERRORS_BY_BETTER_AUTH_CODE: Record<string, ErrorDefinition> = {
  UNAUTHORIZED: commonErrors.unauthenticated,
  SESSION_NOT_FRESH: passkeyErrors.passkey_code_required,
  CHALLENGE_NOT_FOUND: passkeyErrors.passkey_challenge_expired,
  PASSKEY_NOT_FOUND: passkeyErrors.passkey_unknown,
  AUTHENTICATION_FAILED: passkeyErrors.passkey_invalid,
  FAILED_TO_VERIFY_REGISTRATION: passkeyErrors.passkey_invalid,
  YOU_ARE_NOT_ALLOWED_TO_REGISTER_THIS_PASSKEY: passkeyErrors.passkey_invalid
}

function throwContractError(error: unknown): never {
  const definition = isAPIError(error) && ERRORS_BY_BETTER_AUTH_CODE[error.body?.code ?? '']
  throw definition ? new ApiError(definition) : error
}

/** Better Auth names a challenge in a cookie. Clients carry its `name=value` pair in the body. */
function toChallenge<Options>(result: { headers: Headers; response: Options }): Challenge<Options> {
  const challengeToken = result.headers
    .getSetCookie()
    .map((cookie) => cookie.split(';')[0])
    .find((pair) => pair?.includes('-passkey='))
  if (!challengeToken) throw new Error('challenge response has no passkey cookie')
  return { challengeToken, options: result.response }
}

export async function createRegistrationChallenge(
  context: Context,
  viewer: SessionViewer
): Promise<Challenge<CreationOptions>> {
  const headers = await createSessionHeaders(context, viewer.sessionId)
  return context.auth.api
    .generatePasskeyRegistrationOptions({ headers, returnHeaders: true })
    .then(toChallenge, throwContractError)
}

export async function registerPasskey(
  context: Context,
  viewer: SessionViewer,
  { challengeToken, credential }: ChallengeResponse<Attestation>
): Promise<Passkey> {
  const device = await getCurrentDevice(context, viewer)
  const headers = await createSessionHeaders(context, viewer.sessionId)
  headers.set('cookie', challengeToken)
  const { id } = await context.auth.api
    .verifyPasskeyRegistration({ headers, body: { response: credential } })
    .catch(throwContractError)
  return runInTransaction(context, async (context) => {
    const rows = await context.database
      .update(passkeys)
      .set({ name: device.name, createdAt: new Date(context.clock.now()) })
      .where(eq(passkeys.id, id))
      .returning()
    await dismissPasskeyOffer(context, viewer)
    return toPasskey(getRowOrNotFound(rows))
  })
}

export async function createSignInChallenge(
  context: Context,
  client: SignInClient
): Promise<Challenge<RequestOptions>> {
  await consumeRateLimit(context, CHALLENGES_PER_CLIENT, client.ip)
  return context.auth.api
    .generatePasskeyAuthenticationOptions({ headers: new Headers(), returnHeaders: true })
    .then(toChallenge)
}

/** Consumes the challenge, creates a session and returns its refresh token. */
export async function verifyPasskey(
  context: Context,
  client: SignInClient,
  { challengeToken, credential }: ChallengeResponse<Assertion>
): Promise<string> {
  const { headers, response } = await context.auth.api
    .verifyPasskeyAuthentication({
      headers: new Headers({ cookie: challengeToken, 'user-agent': client.userAgent }),
      body: { response: { ...credential, clientExtensionResults: {} } },
      returnHeaders: true
    })
    .catch(throwContractError)
  const { session } = response
  // Better Auth has no notion of a deactivated user, and has created a session for one too.
  if (!(await context.auth.loadSessionViewer(session.id))) {
    await revokeSessions(context, eq(sessions.id, session.id))
    throw new ApiError(authErrors.not_registered)
  }
  await runInTransaction(context, async (context) => {
    await context.database
      .update(passkeys)
      .set({ lastUsedAt: context.clock.now() })
      .where(eq(passkeys.credentialID, credential.id))
    await publishPasskeysUpdated(context, session.userId)
  })
  return getIssuedRefreshToken(headers)
}
