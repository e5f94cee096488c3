import { ApiError, commonErrors } from '@oriel/contract/errors'
import { useRoute } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState } from '@/components/common/ErrorState'
import { Screen } from '@/components/common/Screen'
import { useAccessRole } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'

import { createLazyScreen } from './createLazyScreen'
import type { ScreenDefinition } from './defineScreens'
import { SCREENS, type StackScreenName } from './screens'
import { TabNavigator } from './TabNavigator'

const Stack = createNativeStackNavigator()

function createGuardedScreen(name: StackScreenName, { roles }: ScreenDefinition): ComponentType {
  const LazyScreen = createLazyScreen(name)
  return function GuardedScreen(): ReactNode {
    const { t } = useTranslation()
    const { params } = useRoute()
    if (roles.includes(useAccessRole())) return <LazyScreen {...params} />
    return (
      <Screen title={t('common.appName')}>
        <ErrorState error={new ApiError(commonErrors.forbidden)} />
      </Screen>
    )
  }
}

const STACK_SCREENS = Object.entries(SCREENS).map(([name, definition]) => (
  <Stack.Screen
    key={name}
    name={name}
    component={createGuardedScreen(name as StackScreenName, definition)}
  />
))

export function StackNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: useIsWideLayout() ? 'none' : 'default' }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_SCREENS}
    </Stack.Navigator>
  )
}
