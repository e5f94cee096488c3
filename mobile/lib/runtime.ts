import type { ApiError } from '@oriel/contract/errors'
import { BehaviorSubject, Subject, type Subscription } from 'rxjs'

import { ApiClient } from './api/ApiClient'
import { Outbox } from './chat/Outbox'
import { startLifecycle } from './lifecycle'
import { RouteCache } from './query/RouteCache'
import { RealtimeClient } from './realtime/RealtimeClient'
import { ServerClock } from './realtime/ServerClock'
import type { AppServices } from './services'
import { Session } from './session/Session'
import { loadState } from './store/persistence'
import { type AppStore, createStore } from './store/store'

/** A failure outside any user action: a query, an event handler or a storage write. */
type BackgroundError = { error: unknown; retry?: () => void }

/** The app's long-lived objects. It does not depend on React or on React Native. */
export type Runtime = {
  services: AppServices
  store: AppStore
  session: Session
  api: ApiClient
  cache: RouteCache
  realtime: RealtimeClient
  outbox: Outbox
  clock: ServerClock
  backgroundErrors$: Subject<BackgroundError>
  /** The server's `app_outdated` error, once a request has been refused with it. */
  outdatedError$: BehaviorSubject<ApiError | undefined>
}

/** Resolves once the stored state and the cache are restored. It waits for no request. */
export async function startRuntime(
  services: AppServices
): Promise<{ runtime: Runtime; subscription: Subscription }> {
  const store = createStore(await loadState(services.storage))
  const clock = new ServerClock()
  const session = new Session(services.authApi, store, clock)
  const api = new ApiClient(services.server, session)
  const realtime = new RealtimeClient(services.openSocket, session)
  const backgroundErrors$ = new Subject<BackgroundError>()
  const runtime: Runtime = {
    services,
    store,
    session,
    api,
    cache: new RouteCache((error, retry) => backgroundErrors$.next({ error, retry })),
    realtime,
    outbox: new Outbox({ store, realtime, api, files: services.files }),
    clock,
    backgroundErrors$,
    outdatedError$: new BehaviorSubject<ApiError | undefined>(undefined)
  }
  return { runtime, subscription: await startLifecycle(runtime) }
}
