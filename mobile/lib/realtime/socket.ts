import type { ClientFrame, ServerEvent } from '@oriel/contract/events'
import { SOCKET_PATH, SOCKET_SUBPROTOCOL } from '@oriel/contract/socket'
import { Observable } from 'rxjs'

export class SocketClosedError extends Error {
  constructor(readonly closeCode: number) {
    super(`socket closed with code ${closeCode}`)
  }
}

/**
 * Subscribing opens a socket that sends `outgoing$`, and unsubscribing closes it. The stream ends
 * with a `SocketClosedError`.
 */
export type OpenSocket = (
  accessToken: string,
  outgoing$: Observable<ClientFrame>
) => Observable<ServerEvent>

export function createWebSocketOpener(serverUrl: string): OpenSocket {
  const url = serverUrl.replace(/^http/, 'ws') + SOCKET_PATH
  return (accessToken, outgoing$) =>
    new Observable((subscriber) => {
      const socket = new WebSocket(url, [SOCKET_SUBPROTOCOL, accessToken])
      socket.addEventListener('message', ({ data }) =>
        subscriber.next(JSON.parse(data) as ServerEvent)
      )
      socket.addEventListener('close', ({ code }) => subscriber.error(new SocketClosedError(code)))
      const sending = outgoing$.subscribe((frame) => {
        if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame))
      })
      return () => {
        sending.unsubscribe()
        // React Native on Android ignores a close during the handshake.
        socket.addEventListener('open', () => socket.close())
        socket.close()
      }
    })
}
