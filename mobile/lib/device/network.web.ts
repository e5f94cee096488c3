import { fromEvent, map, merge, type Observable, of } from 'rxjs'

/** In Chromium, NetInfo listens to `navigator.connection` only, and can miss these events. */
export function observeNetwork(): Observable<boolean> {
  return merge(of(undefined), fromEvent(window, 'online'), fromEvent(window, 'offline')).pipe(
    map(() => navigator.onLine)
  )
}
