import { isApiError } from '@oriel/contract/errors'
import { passkeyRoutes } from '@oriel/contract/passkeys/routes'
import { type Passkey, passkeyErrors } from '@oriel/contract/passkeys/schemas'
import type { UseMutationResult } from '@tanstack/react-query'

import { AuthenticatorError, createAssertion, createAttestation } from '@/lib/device/authenticator'
import { arePasskeysSupported, getDeviceName } from '@/lib/device/deviceInfo'
import { PASSKEY_QUERY_ROUTES } from '@/lib/events/passkeys'
import { i18n } from '@/lib/i18n'
import { showSuccessToast, showToast } from '@/lib/toast'

import {
  type ListQuery,
  type RouteMutation,
  useAction,
  useRouteList,
  useRouteMutation,
  useRouteQuery
} from './api'
import { useRuntime } from './runtime'

/** Returns false for any other error. Closing the system's dialog is not reported. */
function reportAuthenticatorError(error: Error): boolean {
  if (!(error instanceof AuthenticatorError)) return false
  if (error.failure !== 'cancelled') {
    showToast({ icon: 'finger-print-outline', title: i18n.t(`passkeys.failures.${error.failure}`) })
  }
  return true
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { session } = useRuntime()
  return useAction(
    () => session.signIn((authApi) => authApi.verifyPasskey(createAssertion, getDeviceName())),
    { onError: reportAuthenticatorError }
  )
}

export function usePasskeys(): ListQuery<Passkey> {
  return useRouteList(passkeyRoutes.listPasskeys, {})
}

export function useAddPasskey(onCodeRequired: () => void): UseMutationResult<void, Error, void> {
  const { api, cache } = useRuntime()

  async function addPasskey(): Promise<void> {
    const { challengeToken, options } = await api.call(
      passkeyRoutes.createRegistrationChallenge,
      {}
    )
    const credential = await createAttestation(options)
    await api.call(passkeyRoutes.registerPasskey, { body: { challengeToken, credential } })
    await cache.invalidateRoutes(PASSKEY_QUERY_ROUTES)
  }

  return useAction(addPasskey, {
    onSuccess: () => showSuccessToast(i18n.t('passkeys.added')),
    onError(error) {
      if (!isApiError(error, passkeyErrors.passkey_code_required)) {
        return reportAuthenticatorError(error)
      }
      onCodeRequired()
      return true
    }
  })
}

export function useDeletePasskey(
  onSuccess: () => void
): RouteMutation<typeof passkeyRoutes.deletePasskey> {
  return useRouteMutation(passkeyRoutes.deletePasskey, {
    onSuccess,
    invalidates: PASSKEY_QUERY_ROUTES
  })
}

export function useIsPasskeyOfferDue(): boolean {
  const enabled = arePasskeysSupported()
  return useRouteQuery(passkeyRoutes.getPasskeyOffer, {}, { enabled }).data?.isDue ?? false
}

export function useDismissPasskeyOffer(): RouteMutation<typeof passkeyRoutes.dismissPasskeyOffer> {
  return useRouteMutation(passkeyRoutes.dismissPasskeyOffer, { invalidates: PASSKEY_QUERY_ROUTES })
}
