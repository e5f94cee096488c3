import { appVersionErrors } from '@oriel/contract/appVersion'
import { isApiError } from '@oriel/contract/errors'
import { getAccessRole } from '@oriel/contract/roles'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { focusManager } from '@tanstack/react-query'
import {
  combineLatest,
  distinctUntilChanged,
  filter,
  interval,
  merge,
  Observable,
  pairwise,
  skip,
  Subscription
} from 'rxjs'

import { applyEvent } from './events/applyEvent'
import { startCachePersistence } from './query/cachePersistence'
import type { Runtime } from './runtime'
import { persistState, removeOtherUsersRecords } from './store/persistence'
import type { AppState, AppStore } from './store/store'

const CLOCK_TICK_MS = 30_000
const REVOCATION_RETRY_MS = 5000

function observeState<Value>(
  store: AppStore,
  select: (state: AppState) => Value
): Observable<Value> {
  return new Observable<Value>((subscriber) => {
    subscriber.next(select(store.getState()))
    return store.subscribe(() => subscriber.next(select(store.getState())))
  }).pipe(distinctUntilChanged())
}

/** Runs the socket and the cache persistence while a user is signed in. */
async function followSignedInUser({
  store,
  services,
  cache,
  realtime
}: Runtime): Promise<Subscription> {
  let persistence: ReturnType<typeof startCachePersistence> | undefined

  function stopUserWork(): void {
    realtime.stop()
    persistence?.stop()
    cache.queryClient.clear()
  }

  const subscription = observeState(store, ({ session }) => session.user?.id).subscribe(
    (userId) => {
      stopUserWork()
      // An expired session keeps its drafts and outbox, but not data that it may no longer read.
      persistence?.remove()
      persistence = undefined
      if (!userId) return
      persistence = startCachePersistence(cache.queryClient, services, userId)
      realtime.start()
    }
  )
  subscription.add(stopUserWork)
  await persistence?.restoration
  return subscription
}

/** Discards what was fetched under the user's previous role. The tower is the same for every role. */
function resetCacheOnRoleChange({ store, cache }: Runtime): Subscription {
  return observeState(store, ({ session }) => session.user && getAccessRole(session.user))
    .pipe(
      pairwise(),
      filter((roles) => roles.every(Boolean))
    )
    .subscribe(() => {
      void cache.queryClient.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== towerRoutes.getTower.path
      })
    })
}

/** Android keeps a suspended app's socket open, and its desk would stay "Online" unattended. */
function pauseSocketWhileSuspended({ services, store, realtime }: Runtime): Subscription {
  const isSending$ = observeState(store, ({ outbox }) => outbox.some((entry) => !entry.errorCode))
  return combineLatest([services.isSuspended$, isSending$]).subscribe(([isSuspended, isSending]) =>
    realtime.setPaused(isSuspended && !isSending)
  )
}

/** Connects the runtime's parts to each other and to the device. */
export async function startLifecycle(runtime: Runtime): Promise<Subscription> {
  const { services, store, session, realtime, outbox, clock, backgroundErrors$ } = runtime
  const reportError = (error: unknown): void => backgroundErrors$.next({ error })
  const hasNetwork$ = services.hasNetwork$.pipe(distinctUntilChanged())
  const resumed$ = merge(hasNetwork$.pipe(skip(1)), services.isForeground$).pipe(filter(Boolean))
  const ownerChanged$ = observeState(store, (state) => state.session.ownerId).pipe(skip(1))
  const isRevocationPending$ = observeState(store, (state) => state.session.isRevocationPending)

  const teardowns = [
    persistState(store, services.storage, reportError),
    ownerChanged$.subscribe((ownerId) => {
      removeOtherUsersRecords(services.storage, ownerId).catch(reportError)
      services.files.deleteAllFiles().catch(reportError)
    }),
    merge(isRevocationPending$, resumed$, interval(REVOCATION_RETRY_MS)).subscribe(() => {
      // A failed revocation stays pending, and the next emission repeats it.
      session.sendPendingRevocation().catch(() => undefined)
    }),
    realtime.events$.subscribe((event) => void applyEvent(event, runtime).catch(reportError)),
    outbox.start(),
    backgroundErrors$.subscribe(({ error }) => {
      if (!isApiError(error, appVersionErrors.app_outdated)) return
      // The outbox waits for the updated app, whose frames the server understands.
      realtime.stop()
      runtime.outdatedError$.next(error)
    }),
    await followSignedInUser(runtime),
    resetCacheOnRoleChange(runtime),
    resumed$.subscribe(() => realtime.checkConnection()),
    pauseSocketWhileSuspended(runtime),
    hasNetwork$
      .pipe(filter((hasNetwork) => !hasNetwork))
      .subscribe(() => realtime.handleNetworkLoss()),
    services.isForeground$.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    merge(resumed$, interval(CLOCK_TICK_MS)).subscribe(() => clock.tick())
  ]
  const subscription = new Subscription()
  for (const teardown of teardowns) subscription.add(teardown)
  return subscription
}
