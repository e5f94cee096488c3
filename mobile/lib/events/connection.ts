import type { authEvents } from '@oriel/contract/auth/events'
import { authRoutes } from '@oriel/contract/auth/routes'
import type { towerEvents } from '@oriel/contract/tower/events'

import type { Runtime } from '../runtime'
import { sessionActions } from '../store/sessionSlice'
import type { EventHandlers } from './types'

async function reloadCurrentUser({ api, store }: Runtime): Promise<void> {
  store.dispatch(sessionActions.userUpdated(await api.call(authRoutes.getCurrentUser, {})))
}

export const connectionEventHandlers: EventHandlers<
  'ready' | 'pong' | keyof typeof authEvents | keyof typeof towerEvents
> = {
  // Events were missed while the socket was closed, and requests from that time may be stalled.
  async ready({ serverTime }, runtime) {
    runtime.clock.synchronize(serverTime)
    await Promise.all([runtime.cache.refetchQueries([]), reloadCurrentUser(runtime)])
  },
  pong: ({ serverTime }, { clock }) => clock.synchronize(serverTime),
  'user.updated': (_event, runtime) => reloadCurrentUser(runtime),
  // Many responses depend on the tower's time zone.
  'tower.updated': (_event, { cache }) => cache.invalidate([])
}
