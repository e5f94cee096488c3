import { localeSchema } from '@oriel/contract/fields'
import { towerRoutes } from '@oriel/contract/tower/routes'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { getLocales } from 'expo-localization'
import { AppState } from 'react-native'
import { Observable } from 'rxjs'

import packageJson from '../../package.json'
import { createWebSocketOpener } from '../realtime/socket'
import type { AppServices } from '../services'
import { createHttpAuthApi } from '../session/authApi'
import { deleteAllFiles, deleteLocalPhoto, readLocalPhoto } from './files'
import { refreshTokenStore } from './refreshTokenStore'
import { getServerUrl } from './serverUrl'

export function createDeviceServices(serverUrl: string = getServerUrl()): AppServices {
  const server = { url: serverUrl, appVersion: packageJson.version }
  // NetInfo probes a Google address by default. The socket shows whether the server is reachable.
  NetInfo.configure({
    reachabilityUrl: serverUrl + towerRoutes.getHealth.path,
    reachabilityShouldRun: () => false
  })
  return {
    server,
    authApi: createHttpAuthApi(server, refreshTokenStore),
    openSocket: createWebSocketOpener(serverUrl),
    storage: AsyncStorage,
    files: { readLocalPhoto, deleteLocalPhoto, deleteAllFiles },
    deviceLocale: localeSchema.catch('en').parse(getLocales()[0].languageCode),
    hasNetwork$: new Observable((subscriber) =>
      NetInfo.addEventListener(({ isConnected }) => subscriber.next(isConnected !== false))
    ),
    isForeground$: new Observable((subscriber) => {
      const listener = AppState.addEventListener('change', (state) =>
        subscriber.next(state === 'active')
      )
      return () => listener.remove()
    })
  }
}
