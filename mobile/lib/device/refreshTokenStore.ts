import * as SecureStore from 'expo-secure-store'

import type { RefreshTokenStore } from '../session/authApi'

const KEY = 'oriel.refreshToken'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const refreshTokenStore: RefreshTokenStore = {
  transport: 'body',
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (refreshToken) =>
    refreshToken
      ? SecureStore.setItemAsync(KEY, refreshToken, OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS)
}
