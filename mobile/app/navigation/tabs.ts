import { type AccessRole, ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '@oriel/contract/roles'
import type { ComponentType } from 'react'

import { createLazyComponent } from '@/components/shell/createLazyComponent'
import type { IconName } from '@/constants/icons'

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
    component: createLazyComponent(() => import('../tabs/HomeScreen'))
  },
  {
    name: 'Services',
    path: 'services',
    icon: 'grid-outline',
    selectedIcon: 'grid',
    roles: ALL_ROLES,
    component: createLazyComponent(() => import('../tabs/ServicesScreen'))
  },
  {
    name: 'Bookings',
    path: 'bookings',
    icon: 'calendar-outline',
    selectedIcon: 'calendar',
    roles: TENANT_ROLES,
    component: createLazyComponent(() => import('../tabs/BookingsScreen'))
  },
  {
    name: 'Queue',
    path: 'queue',
    icon: 'file-tray-full-outline',
    selectedIcon: 'file-tray-full',
    roles: STAFF_ROLES,
    component: createLazyComponent(() => import('../tabs/QueueScreen'))
  },
  {
    name: 'Chat',
    path: 'chat',
    icon: 'chatbubbles-outline',
    selectedIcon: 'chatbubbles',
    roles: ALL_ROLES,
    component: createLazyComponent(() => import('../tabs/ChatScreen'))
  },
  {
    name: 'More',
    path: 'more',
    icon: 'ellipsis-horizontal-circle-outline',
    selectedIcon: 'ellipsis-horizontal-circle',
    roles: ALL_ROLES,
    component: createLazyComponent(() => import('../tabs/MoreScreen'))
  }
]
