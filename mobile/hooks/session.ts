import { authRoutes } from '@oriel/contract/auth/routes'
import type { CurrentUser } from '@oriel/contract/auth/schemas'
import { ApiError } from '@oriel/contract/errors'
import type { Locale } from '@oriel/contract/fields'
import { type AccessRole, getAccessRole } from '@oriel/contract/roles'
import type { UseMutationResult } from '@tanstack/react-query'
import { createContext, use } from 'react'

import { isTransientError } from '@/lib/api/request'
import { getDeviceName } from '@/lib/device/deviceInfo'
import { preferenceActions } from '@/lib/store/preferencesSlice'
import { sessionActions } from '@/lib/store/sessionSlice'

import { type RouteMutation, type RouteMutationCallbacks, useAction, useRouteMutation } from './api'
import { useAppSelector, useRuntime } from './runtime'

/** Provided by the session gate, so that a signed-in screen never reads a null user. */
export const CurrentUserContext = createContext<CurrentUser | undefined>(undefined)

export function useCurrentUser(): CurrentUser {
  const user = use(CurrentUserContext)
  if (!user) throw new Error('useCurrentUser requires a CurrentUserContext provider')
  return user
}

export function useAccessRole(): AccessRole {
  return getAccessRole(useCurrentUser())
}

export function useLocale(): Locale {
  const { deviceLocale } = useRuntime().services
  return useAppSelector(
    ({ session, preferences }) => session.user?.locale ?? preferences.locale ?? deviceLocale
  )
}

type RefusalHandler = (errorCode: string) => void

/** Passes a refusal to the sign-in form, and leaves a transient error to the retry toast. */
function reportRefusal(error: Error, onRefused?: RefusalHandler): boolean {
  if (!onRefused || !(error instanceof ApiError) || isTransientError(error)) return false
  onRefused(error.code)
  return true
}

export function useRequestCode(
  onSent: (email: string) => void,
  onRefused?: RefusalHandler
): UseMutationResult<void, Error, string> {
  const { authApi } = useRuntime().services
  return useAction((email: string) => authApi.requestCode(email), {
    onSuccess: (_output, email) => onSent(email),
    onError: (error) => reportRefusal(error, onRefused)
  })
}

export function useSubmitCode(
  submitCode: (code: string) => Promise<void>,
  onRefused: RefusalHandler
): UseMutationResult<void, Error, string> {
  return useAction(submitCode, { onError: (error) => reportRefusal(error, onRefused) })
}

export function useCodeSignIn(email: string): (code: string) => Promise<void> {
  const { session } = useRuntime()
  return (code) => session.signIn((authApi) => authApi.verifyCode(email, code, getDeviceName()))
}

/** Re-authenticates the current session. */
export function useConfirmCode(): (code: string) => Promise<void> {
  const { api } = useRuntime()
  return (code) => api.call(authRoutes.confirmCode, { body: { code } })
}

export function useUpdateProfile({
  onSuccess,
  onError
}: RouteMutationCallbacks<typeof authRoutes.updateCurrentUser> = {}): RouteMutation<
  typeof authRoutes.updateCurrentUser
> {
  const { store } = useRuntime()
  return useRouteMutation(authRoutes.updateCurrentUser, {
    onError,
    onSuccess(user, input) {
      store.dispatch(sessionActions.userUpdated(user))
      store.dispatch(preferenceActions.changed({ locale: user.locale }))
      onSuccess?.(user, input)
    }
  })
}
