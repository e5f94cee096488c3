import { ALL_ROLES, STAFF_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type ChatParamList = {
  /** With `seq`, the conversation opens at that message. With `search`, its results stay listed. */
  Conversation: { conversationId: string; seq?: string; search?: string }
  TenantDetails: { conversationId: string }
}

export const chatScreens: ScreenDefinitions<ChatParamList> = {
  Conversation: { path: 'chat/:conversationId', tab: 'Chat', roles: ALL_ROLES },
  TenantDetails: { path: 'chat/:conversationId/tenant', tab: 'Chat', roles: STAFF_ROLES }
}
