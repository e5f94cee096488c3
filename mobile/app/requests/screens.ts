import { ALL_ROLES, TENANT_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type RequestParamList = {
  /** `requestId` is the request beside the list in a wide window. */
  RequestHistory: { status?: string; scope?: string; requestId?: string } | undefined
  /** `draftId` names a prefilled draft. Without it, each `type` has one draft. */
  NewRequest: { type?: string; draftId?: string } | undefined
  Request: { requestId: string }
}

export const requestScreens: ScreenDefinitions<RequestParamList> = {
  RequestHistory: { path: 'requests', tab: 'Services', roles: TENANT_ROLES },
  NewRequest: { path: 'requests/new', tab: 'Services', roles: ALL_ROLES },
  Request: { path: 'requests/:requestId', tab: 'Services', staffTab: 'Queue', roles: ALL_ROLES }
}
