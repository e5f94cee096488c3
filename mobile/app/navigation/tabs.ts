import { type AccessRole, ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '@oriel/contract/roles'
import type { ComponentType } from 'react'

import type { IconName } from '@/constants/icons'

import HomeScreen from '../tabs/HomeScreen'
import { createLazyScreen } from './createLazyScreen'
import type { TabName } from './defineScreens'

export type TabDefinition = {
  name: TabName
  path: string
  icon: IconName
  selectedIcon: IconName
  roles: readonly AccessRole[]
  component: ComponentType
}

export const TABS: TabDefinition[] = [
  {
    name: 'Home',
    path: '',
    icon: 'home-outline',
    selectedIcon: 'home',
    roles: ALL_ROLES,
    component: HomeScreen
  },
  {
    name: 'Services',
    path: 'services',
    icon: 'grid-outline',
    selectedIcon: 'grid',
    roles: ALL_ROLES,
    component: createLazyScreen('Services')
  },
  {
    name: 'Bookings',
    path: 'bookings',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
    roles: TENANT_ROLES,
    component: createLazyScreen('Bookings')
  },
  {
    name: 'Queue',
    path: 'queue',
    icon: 'file-tray-full-outline',
    selectedIcon: 'file-tray-full',
    roles: STAFF_ROLES,
    component: createLazyScreen('Queue')
  },
  {
    name: 'Chat',
    path: 'chat',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    roles: ALL_ROLES,
    component: createLazyScreen('Chat')
  },
  {
    name: 'More',
    path: 'more',
    icon: 'ellipsis-horizontal-circle-outline',
    selectedIcon: 'ellipsis-horizontal-circle',
    roles: ALL_ROLES,
    component: createLazyScreen('More')
  }
]
