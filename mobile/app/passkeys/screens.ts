import { ALL_ROLES } from '@oriel/contract/roles'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type PasskeyParamList = { Passkeys: undefined; Devices: undefined }

export const passkeyScreens: ScreenDefinitions<PasskeyParamList> = {
  Passkeys: {
    path: 'passkeys',
    tab: 'More',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'account',
      icon: 'finger-print-outline',
      title: 'passkeys.title',
      subtitle: 'passkeys.menuSubtitle'
    }
  },
  Devices: {
    path: 'devices',
    tab: 'More',
    roles: ALL_ROLES,
    menuEntry: {
      menu: 'account',
      icon: 'phone-portrait-outline',
      title: 'auth.devices.title',
      subtitle: 'auth.devices.menuSubtitle'
    }
  }
}
