import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import { createContext, use } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { AppParamList } from '@/app/navigation/screens'

export type AppNavigation = NativeStackNavigationProp<AppParamList>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}

/** The height that the floating tab bar covers above the safe area. Zero where there is none. */
export const TabBarClearanceContext = createContext(0)

/** The bottom padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  return useSafeAreaInsets().bottom + use(TabBarClearanceContext)
}
