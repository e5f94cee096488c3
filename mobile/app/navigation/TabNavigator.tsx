import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactNode } from 'react'

import { DeferredWhileCovered } from '@/components/shell/DeferredWhileCovered'
import { FloatingTabBar, TAB_BAR_CLEARANCE } from '@/components/shell/FloatingTabBar'
import { TabBarClearanceContext } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'

import { useTabItems, useVisibleTabs } from './useTabItems'

const Tab = createBottomTabNavigator()

function TabBar({ selectedTab }: { selectedTab?: string }): ReactNode {
  return <FloatingTabBar items={useTabItems(selectedTab)} />
}

export function TabNavigator(): ReactNode {
  const isWide = useIsWideLayout()
  return (
    <TabBarClearanceContext value={isWide ? 0 : TAB_BAR_CLEARANCE}>
      <Tab.Navigator
        backBehavior="fullHistory"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <DeferredWhileCovered>{children}</DeferredWhileCovered>}
        tabBar={({ state }) => !isWide && <TabBar selectedTab={state.routeNames[state.index]} />}>
        {useVisibleTabs().map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </TabBarClearanceContext>
  )
}
