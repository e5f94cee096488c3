import { Observable } from 'rxjs'

import { SocketClosedError } from '@/lib/realtime/socket'

const ABNORMAL_CLOSURE = 1006

/** An in-process socket that replays server events and records the client's frames. */
export function createSocketStandIn() {
  const subscribers = new Set()
  const getServerTime = () => new Date().toISOString()

  const standIn = {
    /** `responsive` completes handshakes and pings, `silent` swallows frames, `refusing` fails. */
    mode: 'responsive',
    attemptCount: 0,
    sentFrames: [],
    getOpenCount: () => subscribers.size,
    emit(event) {
      for (const subscriber of subscribers) subscriber.next(event)
    },
    close(code = ABNORMAL_CLOSURE) {
      for (const subscriber of subscribers) subscriber.error(new SocketClosedError(code))
    },
    open: (_accessToken, outgoing$) =>
      new Observable((subscriber) => {
        standIn.attemptCount += 1
        subscribers.add(subscriber)
        subscriber.add(() => subscribers.delete(subscriber))
        subscriber.add(
          outgoing$.subscribe((frame) => {
            standIn.sentFrames.push(frame)
            if (frame.type === 'ping' && standIn.mode === 'responsive')
              subscriber.next({ type: 'pong', serverTime: getServerTime() })
          })
        )
        if (standIn.mode === 'refusing') standIn.close()
        if (standIn.mode === 'responsive')
          subscriber.next({ type: 'ready', serverTime: getServerTime() })
      })
  }
  return standIn
}
