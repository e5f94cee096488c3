import { VISIT_ICON } from '@/constants/visits'
import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type VisitParamList = {
  /** With `visitId`, the form starts with that visit's guest. */
  InviteVisitor: { visitId?: string } | undefined
  /** With `action: 'share'`, a share sheet opens over the pass. */
  Visit: { visitId: string; action?: 'share' }
  /** `visitId` is the visit beside the list in a wide window. */
  TodaysVisitors: { visitId?: string } | undefined
  WalkIn: undefined
  Scanner: undefined
}

export const visitScreens: ScreenDefinitions<VisitParamList> = {
  InviteVisitor: {
    path: 'visitors/invite',
    tab: 'Bookings',
    staffTab: 'Services',
    roles: TENANT_ROLES
  },
  Visit: { path: 'visitors/:visitId', tab: 'Bookings', staffTab: 'Services', roles: ALL_ROLES },
  TodaysVisitors: {
    path: 'visitors/today',
    tab: 'Services',
    roles: STAFF_ROLES,
    menuEntry: {
      menu: 'services',
      icon: VISIT_ICON,
      title: 'visits.reception.title',
      subtitle: 'visits.reception.menuSubtitle'
    }
  },
  WalkIn: { path: 'visitors/walk-in', tab: 'Services', roles: STAFF_ROLES },
  Scanner: { path: 'scanner', tab: 'Home', staffTab: 'Queue', roles: STAFF_ROLES }
}
