import {
  CommonActions,
  createNavigationContainerRef,
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  StackActions
} from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { Platform } from 'react-native'

import type { TabName } from './defineScreens'
import { type AppParamList, SCREENS } from './screens'
import { TABS } from './tabs'

/** The path under which the browser app is served. Empty on phones and in the dev bundler. */
const BASE_PATH = process.env.EXPO_BASE_URL ?? ''

const PATH_CONFIG = {
  screens: {
    Tabs: { screens: Object.fromEntries(TABS.map(({ name, path }) => [name, path])) },
    ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path]))
  }
}

export type ScreenRoute = { name: string; params?: object }

export const navigationRef = createNavigationContainerRef<AppParamList>()

export function getScreenTab(screenName: string, isStaff: boolean): TabName | undefined {
  const screen = SCREENS[screenName]
  return (isStaff && screen?.staffTab) || screen?.tab
}

export function createLinkingOptions(
  isStaff: boolean,
  getInitialURL: () => Promise<string | null>
): LinkingOptions<AppParamList> {
  return {
    prefixes: [createURL('/')],
    getInitialURL,
    config: { ...PATH_CONFIG, path: BASE_PATH || undefined },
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

function getPathRoute(path: string): ScreenRoute | undefined {
  const state = getStateFromPath<AppParamList>(path, PATH_CONFIG)
  return state && findFocusedRoute(state)
}

/** True if `route` is the screen of the app address `path`, with at least its parameters. */
export function isPathOfRoute(path: string, route: ScreenRoute): boolean {
  const target = getPathRoute(path)
  const params: Record<string, unknown> = { ...route.params }
  return (
    target?.name === route.name &&
    Object.entries(target.params ?? {}).every(([name, value]) => params[name] === value)
  )
}

/** Opens the app address `path`. One that only a newer version knows opens the notifications. */
export function openPath(path: string): void {
  const currentRoute = navigationRef.isReady() && navigationRef.getCurrentRoute()
  if (!currentRoute || isPathOfRoute(path, currentRoute)) return
  const target = getPathRoute(path)
  if (!target) {
    navigationRef.navigate('Notifications')
  } else if (target.name in SCREENS) {
    navigationRef.dispatch(StackActions.push(target.name, target.params))
  } else {
    const tab = { screen: target.name, params: target.params }
    navigationRef.dispatch(CommonActions.navigate('Tabs', tab, { pop: true }))
  }
}

/** Makes the next sign-in lead to Home instead of to the last screen of the ended session. */
export function resetBrowserAddress(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', `${BASE_PATH}/`)
}
