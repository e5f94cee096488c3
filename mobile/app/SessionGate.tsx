import type { ReactNode } from 'react'

import { TowerProvider } from '@/components/shell/TowerProvider'
import { useBackgroundErrorToasts } from '@/hooks/backgroundErrors'
import { useAppSelector } from '@/hooks/runtime'
import { CurrentUserContext } from '@/hooks/session'

import { SignInScreen } from './auth/SignInScreen'
import { AppNavigator } from './navigation/AppNavigator'

export function SessionGate(): ReactNode {
  const user = useAppSelector(({ session }) => session.user)
  useBackgroundErrorToasts()
  if (!user) return <SignInScreen />
  return (
    <CurrentUserContext value={user}>
      <TowerProvider>
        <AppNavigator />
      </TowerProvider>
    </CurrentUserContext>
  )
}
