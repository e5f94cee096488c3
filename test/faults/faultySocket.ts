import { filter } from 'rxjs'

import { createWebSocketOpener } from '@/lib/realtime/socket'

/** The app's real socket, with switches that lose frames on the current connection. */
export function createFaultySocket(serverUrl: string) {
  const openSocket = createWebSocketOpener(serverUrl)
  let connection = { isStalled: false }
  let dropsNextAck = false

  function isDelivered(event) {
    if (event.type !== 'chat.ack' || !dropsNextAck) return true
    dropsNextAck = false
    return false
  }

  return {
    open(accessToken, outgoing$) {
      const current = { isStalled: false }
      connection = current
      const dropWhileStalled = filter(() => !current.isStalled)
      return openSocket(accessToken, outgoing$.pipe(dropWhileStalled)).pipe(
        dropWhileStalled,
        filter(isDelivered)
      )
    },
    dropNextAck() {
      dropsNextAck = true
    },
    /** The connection stays open and carries no frame in either direction. */
    stall() {
      connection.isStalled = true
    }
  }
}
