import { ALL_ROLES, STAFF_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type NoticeParamList = {
  Notices: { view?: string } | undefined
  NewNotice: undefined
  /** `view` selects the list beside the notice in a wide window. */
  Notice: { noticeId: string; view?: string }
}

export const noticeScreens: ScreenDefinitions<NoticeParamList> = {
  Notices: {
    path: 'notices',
    tab: 'Home',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'services',
      icon: 'megaphone-outline',
      title: 'notices.title',
      subtitle: 'notices.menuSubtitle'
    }
  },
  NewNotice: { path: 'notices/new', tab: 'Home', roles: STAFF_ROLES },
  Notice: { path: 'notices/:noticeId', tab: 'Home', roles: ALL_ROLES }
}
