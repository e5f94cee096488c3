import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { enableScreens } from 'react-native-screens'

import { NotificationListener } from '@/components/notifications/NotificationListener'
import { preloadLazyComponents } from '@/components/shell/createLazyComponent'
import { SideRail } from '@/components/shell/SideRail'
import { useConversationCounts, useDeskConversations } from '@/hooks/chat/conversations'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout, usePalette } from '@/hooks/theme'
import { joinDetails } from '@/lib/text'

import {
  createLinkingOptions,
  getScreenTab,
  navigationRef,
  resetBrowserAddress,
  type ScreenRoute
} from './linking'
import { StackNavigator } from './StackNavigator'
import { useTabItems } from './useTabItems'

// Off by default in the browser, where an inactive tab would stay reachable by keyboard.
if (Platform.OS === 'web') enableScreens()

function Rail({ selectedTab }: { selectedTab: string }): ReactNode {
  return <SideRail items={useTabItems(selectedTab)} />
}

// A constant element, so that a new unread count does not re-render the navigator.
const STACK = <StackNavigator />

type Props = { takePendingLink: () => Promise<string | null> }

export function AppNavigator({ takePendingLink }: Props): ReactNode {
  const { t } = useTranslation()
  const { page } = usePalette()
  const isWide = useIsWideLayout()
  const isStaff = useCurrentUser().role === 'staff'
  const unreadCount = useConversationCounts().data?.unreadCount ?? 0
  const [route, setRoute] = useState<ScreenRoute>()
  const routeName = route?.name ?? ''
  const linking = useMemo(
    () => createLinkingOptions(isStaff, takePendingLink),
    [isStaff, takePendingLink]
  )
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page]
  )

  // Loaded at start, so that a tenant can write to any desk offline.
  useDeskConversations()
  useEffect(() => {
    void preloadLazyComponents()
    return resetBrowserAddress
  }, [])

  function updateRoute(): void {
    setRoute(navigationRef.getCurrentRoute())
  }

  function formatDocumentTitle(options?: { title?: string }): string {
    return (
      (unreadCount > 0 ? `(${unreadCount}) ` : '') +
      joinDetails(options?.title, t('common.appName'))
    )
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={updateRoute}
      onStateChange={updateRoute}>
      <View className="flex-1 flex-row">
        {isWide && <Rail selectedTab={getScreenTab(routeName, isStaff) ?? routeName} />}
        <View role="main" className="flex-1">
          {STACK}
        </View>
      </View>
      {route && <NotificationListener route={route} />}
    </NavigationContainer>
  )
}
