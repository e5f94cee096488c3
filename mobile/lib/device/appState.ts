import { AppState, type AppStateStatus, Platform } from 'react-native'
import { map, Observable } from 'rxjs'

const appState$ = new Observable<AppStateStatus>((subscriber) => {
  const listener = AppState.addEventListener('change', (state) => subscriber.next(state))
  return () => listener.remove()
})

export const isForeground$ = appState$.pipe(map((state) => state === 'active'))

// A hidden browser tab keeps running, and alerts a desk through its socket.
export const isSuspended$ = appState$.pipe(
  map((state) => state === 'background' && Platform.OS !== 'web')
)
