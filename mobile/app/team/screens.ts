import { ALL_ROLES, STAFF_ROLES } from '@oriel/contract/roles'
import { USER_CREATOR_ROLES, type UserGroup } from '@oriel/contract/team/schemas'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type TeamParamList = {
  /** `userId` is the person whom a wide window shows beside the list. */
  Team: { userId?: string } | undefined
  People: { userId?: string; companyId?: string; group?: UserGroup } | undefined
  Person: { userId: string }
  AddPerson: { companyId?: string; group?: UserGroup } | undefined
  OwnCompany: undefined
  OwnData: undefined
}

export const teamScreens: ScreenDefinitions<TeamParamList> = {
  Team: {
    path: 'team',
    tab: 'More',
    roles: ['admin'],
    menuEntry: {
      menu: 'company',
      icon: 'people-outline',
      title: 'team.title',
      subtitle: 'team.menu'
    }
  },
  People: {
    path: 'people',
    tab: 'More',
    roles: STAFF_ROLES,
    menuEntry: {
      menu: 'building',
      icon: 'people-outline',
      title: 'team.people.title',
      subtitle: 'team.people.menu'
    }
  },
  Person: { path: 'people/:userId', tab: 'More', roles: ['admin', ...STAFF_ROLES] },
  AddPerson: { path: 'add-person', tab: 'More', roles: USER_CREATOR_ROLES },
  OwnCompany: {
    path: 'company',
    tab: 'More',
    roles: ['admin'],
    menuEntry: {
      menu: 'company',
      icon: 'car-outline',
      title: 'team.company.title',
      subtitle: 'team.company.menu'
    }
  },
  OwnData: {
    path: 'my-data',
    tab: 'More',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'account',
      icon: 'download-outline',
      title: 'team.ownData.title',
      subtitle: 'team.ownData.menu'
    }
  }
}
