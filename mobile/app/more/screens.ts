import { ALL_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type MoreParamList = { Profile: undefined }

export const moreScreens: ScreenDefinitions<MoreParamList> = {
  Profile: { path: 'profile', tab: 'More', roles: ALL_ROLES }
}
