import { towerRoutes } from '@oriel/contract/tower/routes'
import NetInfo from '@react-native-community/netinfo'
import { Observable } from 'rxjs'

/** Emits whether the device has a network. The socket shows whether the server is reachable. */
export function observeNetwork(serverUrl: string): Observable<boolean> {
  // NetInfo probes a Google address by default.
  NetInfo.configure({
    reachabilityUrl: serverUrl + towerRoutes.getHealth.path,
    reachabilityShouldRun: () => false
  })
  return new Observable((subscriber) =>
    NetInfo.addEventListener(({ isConnected }) => subscriber.next(isConnected !== false))
  )
}
