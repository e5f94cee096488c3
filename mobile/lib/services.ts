import type { Locale } from '@oriel/contract/fields'
import type { Observable } from 'rxjs'

import type { ServerAddress } from './api/request'
import type { OpenSocket } from './realtime/socket'
import type { AuthApi } from './session/authApi'
import type { StoreBilling } from './storeBilling'

export type KeyValueStorage = {
  getAllKeys: () => Promise<readonly string[]>
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export type DeviceFiles = {
  /** Rejects if no local photo has this id. */
  readLocalPhoto: (id: string) => Promise<ArrayBuffer>
  deleteLocalPhoto: (id: string) => Promise<void>
  /** Deletes local photos, downloads and cached images. */
  deleteAllFiles: () => Promise<void>
}

/** Everything outside the app's own code. An entry point hands these to the app. */
export type AppServices = {
  server: ServerAddress
  authApi: AuthApi
  openSocket: OpenSocket
  storage: KeyValueStorage
  files: DeviceFiles
  deviceLocale: Locale
  hasNetwork$: Observable<boolean>
  isForeground$: Observable<boolean>
  /** True while the system may pause the app's timers, and pushes replace the socket. */
  isSuspended$: Observable<boolean>
  /** The production entry hands in none. */
  storeBilling?: StoreBilling
}
