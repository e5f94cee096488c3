import { localeSchema } from '@oriel/contract/fields'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'

import packageJson from '../../package.json'
import { createWebSocketOpener } from '../realtime/socket'
import type { AppServices } from '../services'
import { createHttpAuthApi } from '../session/authApi'
import { isForeground$, isSuspended$ } from './appState'
import { deleteAllFiles, deleteLocalPhoto, readLocalPhoto } from './files'
import { observeNetwork } from './network'
import { refreshTokenStore } from './refreshTokenStore'
import { getServerUrl } from './serverUrl'

export function createDeviceServices(serverUrl: string = getServerUrl()): AppServices {
  const server = { url: serverUrl, appVersion: packageJson.version }
  return {
    server,
    authApi: createHttpAuthApi(server, refreshTokenStore),
    openSocket: createWebSocketOpener(serverUrl),
    storage: AsyncStorage,
    files: { readLocalPhoto, deleteLocalPhoto, deleteAllFiles },
    deviceLocale: localeSchema.catch('en').parse(getLocales()[0].languageCode),
    hasNetwork$: observeNetwork(serverUrl),
    isForeground$,
    isSuspended$
  }
}
