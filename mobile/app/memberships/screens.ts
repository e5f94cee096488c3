import { TENANT_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type MembershipParamList = {
  /** `facility` preselects the cheapest plan that includes it. */
  Membership: { facility?: string } | undefined
  MembershipReceipts: undefined
  CompanyMemberships: { group?: string } | undefined
  TowerMemberships: { group?: string } | undefined
}

export const membershipScreens: ScreenDefinitions<MembershipParamList> = {
  Membership: {
    path: 'membership',
    tab: 'Services',
    roles: TENANT_ROLES,
    menuEntry: {
      menu: 'account',
      icon: 'id-card-outline',
      title: 'memberships.title',
      subtitle: 'memberships.menuSubtitle'
    }
  },
  MembershipReceipts: { path: 'membership/receipts', tab: 'Services', roles: TENANT_ROLES },
  CompanyMemberships: {
    path: 'company/memberships',
    tab: 'More',
    roles: ['admin'],
    menuEntry: {
      menu: 'company',
      icon: 'barbell-outline',
      title: 'memberships.list.title',
      subtitle: 'memberships.list.adminSubtitle'
    }
  },
  TowerMemberships: {
    path: 'manage/memberships',
    tab: 'More',
    roles: ['management'],
    menuEntry: {
      menu: 'building',
      icon: 'barbell-outline',
      title: 'memberships.list.title',
      subtitle: 'memberships.list.managerSubtitle'
    }
  }
}
