import { ALL_ROLES, STAFF_ROLES, TENANT_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type OfficeParamList = {
  MyOffice: { unitId?: string } | undefined
  StatusHistory: { unitId: string }
  Units: undefined
}

export const officeScreens: ScreenDefinitions<OfficeParamList> = {
  MyOffice: { path: 'office', tab: 'Home', roles: TENANT_ROLES },
  StatusHistory: { path: 'units/:unitId/history', tab: 'Home', roles: ALL_ROLES },
  Units: { path: 'units', tab: 'Home', roles: STAFF_ROLES }
}
