import type { ReactNode } from 'react'

import { TowerProvider } from '@/components/shell/TowerProvider'
import { useBackgroundErrorToasts } from '@/hooks/backgroundErrors'
import { usePendingLink } from '@/hooks/pendingLink'
import { useAppSelector, useRuntime, useSubjectValue } from '@/hooks/runtime'
import { CurrentUserContext } from '@/hooks/session'

import { SignInScreen } from './auth/SignInScreen'
import { AppNavigator } from './navigation/AppNavigator'
import { UpdateRequiredScreen } from './UpdateRequiredScreen'

export function SessionGate(): ReactNode {
  const user = useAppSelector(({ session }) => session.user)
  const takePendingLink = usePendingLink(user !== null)
  useBackgroundErrorToasts()
  const outdatedError = useSubjectValue(useRuntime().outdatedError$, (error) => error)
  if (outdatedError) {
    return (
      <UpdateRequiredScreen updateUrl={outdatedError.details?.updateUrl as string | undefined} />
    )
  }
  if (!user) return <SignInScreen />
  return (
    <CurrentUserContext value={user}>
      <TowerProvider>
        <AppNavigator takePendingLink={takePendingLink} />
      </TowerProvider>
    </CurrentUserContext>
  )
}
