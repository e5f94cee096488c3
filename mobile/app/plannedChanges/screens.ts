import { STAFF_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PlannedChangeParamList = { PlannedChanges: undefined }

export const plannedChangeScreens: ScreenDefinitions<PlannedChangeParamList> = {
  PlannedChanges: { path: 'planned-changes', tab: 'Home', roles: STAFF_ROLES }
}
