import { NavigationContext, useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { createContext, use, useCallback, useSyncExternalStore } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { AppParamList } from '@/app/navigation/screens'

export type AppNavigation = NativeStackNavigationProp<AppParamList>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}

/** Like React Navigation's `useIsFocused`, and true outside a screen. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext)
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removers = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange)
      ]
      return () => removers.forEach((removeListener) => removeListener?.())
    },
    [navigation]
  )
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true)
}

/** The height that the floating tab bar covers above the safe area. Zero where there is none. */
export const TabBarClearanceContext = createContext(0)

/** The bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(TabBarClearanceContext)
}
