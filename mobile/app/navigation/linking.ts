import {
  createNavigationContainerRef,
  getStateFromPath,
  type LinkingOptions
} from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { Platform } from 'react-native'

import type { TabName } from './defineScreens'
import { type AppParamList, SCREENS } from './screens'
import { TABS } from './tabs'

/** The path under which the browser app is served. Empty on phones and in the dev bundler. */
const BASE_PATH = process.env.EXPO_BASE_URL ?? ''

export const navigationRef = createNavigationContainerRef<AppParamList>()

export function getScreenTab(screenName: string, isStaff: boolean): TabName | undefined {
  const screen = SCREENS[screenName]
  return (isStaff && screen?.staffTab) || screen?.tab
}

export function createLinkingOptions(isStaff: boolean): LinkingOptions<AppParamList> {
  return {
    prefixes: [createURL('/')],
    config: {
      path: BASE_PATH || undefined,
      screens: {
        Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
        ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path]))
      }
    },
    // Puts the screen's tab below it, so that Back works after a reload or a link.
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config)
      const tab = getScreenTab(state?.routes[0]?.name ?? '', isStaff)
      if (!state || !tab) return state
      return {
        index: 1,
        routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, ...state.routes]
      }
    }
  }
}

/** Makes the next sign-in lead to Home instead of to the last screen of the ended session. */
export function resetBrowserAddress(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', `${BASE_PATH}/`)
}
