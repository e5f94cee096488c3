import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ManagementParamList = {
  TowerSettings: undefined
  TowerDetails: undefined
  TowerBilling: undefined
  /** `companyId` is the company that a wide window shows beside the list. */
  Companies: { companyId?: string } | undefined
  Company: { companyId: string }
  CompanyForm: { companyId?: string } | undefined
  MoveOut: { companyId: string }
  /** `unitId` is the unit that a wide window shows beside the list. */
  ManageUnits: { unitId?: string } | undefined
  /** `companyId` preselects the tenant. */
  UnitForm: { unitId?: string; companyId?: string } | undefined
}

const MANAGEMENT_ONLY = { tab: 'More', roles: ['management'] } as const

export const managementScreens: ScreenDefinitions<ManagementParamList> = {
  TowerSettings: {
    ...MANAGEMENT_ONLY,
    path: 'manage/tower',
    menuEntry: {
      menu: 'building',
      icon: 'business-outline',
      title: 'management.tower.title',
      subtitle: 'management.tower.menu'
    }
  },
  TowerDetails: { ...MANAGEMENT_ONLY, path: 'manage/tower/details' },
  TowerBilling: { ...MANAGEMENT_ONLY, path: 'manage/tower/billing' },
  Companies: {
    ...MANAGEMENT_ONLY,
    path: 'manage/companies',
    menuEntry: {
      menu: 'building',
      icon: 'briefcase-outline',
      title: 'management.companies.title',
      subtitle: 'management.companies.menu'
    }
  },
  Company: { ...MANAGEMENT_ONLY, path: 'manage/companies/:companyId' },
  CompanyForm: { ...MANAGEMENT_ONLY, path: 'manage/edit-company' },
  MoveOut: { ...MANAGEMENT_ONLY, path: 'manage/companies/:companyId/move-out' },
  ManageUnits: {
    ...MANAGEMENT_ONLY,
    path: 'manage/units',
    menuEntry: {
      menu: 'building',
      icon: 'key-outline',
      title: 'management.units.title',
      subtitle: 'management.units.menu'
    }
  },
  UnitForm: { ...MANAGEMENT_ONLY, path: 'manage/edit-unit' }
}
