import { combineReducers, configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit'

import { draftsReducer } from './draftsSlice'
import { outboxReducer } from './outboxSlice'
import { preferencesReducer } from './preferencesSlice'
import { sessionReducer } from './sessionSlice'

const reduceSlices = combineReducers({
  session: sessionReducer,
  preferences: preferencesReducer,
  drafts: draftsReducer,
  outbox: outboxReducer
})

export type AppState = ReturnType<typeof reduceSlices>
export type AppStore = Store<AppState>

/** Drafts and the outbox are dropped whenever their owner changes. */
function reduceAppState(state: Partial<AppState> | undefined, action: UnknownAction): AppState {
  const next = reduceSlices(state, action)
  const hasSameOwner = next.session.ownerId === state?.session?.ownerId
  return hasSameOwner ? next : { ...next, drafts: {}, outbox: [] }
}

export function createStore(preloadedState: Partial<AppState>): AppStore {
  return configureStore({
    reducer: reduceAppState,
    preloadedState,
    // The development checks stay on. Their slowness warning would only report a busy machine.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        immutableCheck: { warnAfter: Infinity },
        serializableCheck: { warnAfter: Infinity }
      })
  })
}
