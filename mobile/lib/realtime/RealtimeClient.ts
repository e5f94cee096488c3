import type { ClientFrame, ServerEvent } from '@oriel/contract/events'
import { HEARTBEAT_INTERVAL_MS, SOCKET_CLOSE_CODES } from '@oriel/contract/socket'
import {
  BehaviorSubject,
  defer,
  type Observable,
  Subject,
  type Subscription,
  switchMap,
  tap
} from 'rxjs'

import type { Session } from '../session/Session'
import { type OpenSocket, SocketClosedError } from './socket'

/** `offline` follows a failed attempt. A dropped socket is `connecting` until then. */
export type ConnectionStatus = 'connecting' | 'open' | 'offline'

const MIN_BACKOFF_MS = 500
export const MAX_BACKOFF_MS = 15_000
/** The time that the server has to answer a handshake or a ping. */
const RESPONSE_TIMEOUT_MS = 10_000

/** Keeps one socket open between `start` and `stop`. */
export class RealtimeClient {
  readonly events$ = new Subject<ServerEvent>()
  readonly status$ = new BehaviorSubject<ConnectionStatus>('connecting')
  private readonly outgoing$ = new Subject<ClientFrame>()
  private isStarted = false
  private isPaused = false
  private connection?: Subscription
  private failureCount = 0
  /** The next reconnect, ping or response timeout. At most one of them is pending. */
  private timer?: ReturnType<typeof setTimeout>
  private isAwaitingPong = false

  constructor(
    private readonly openSocket: OpenSocket,
    private readonly session: Session
  ) {}

  start(): void {
    this.isStarted = true
    this.failureCount = 0
    this.connect()
  }

  stop(): void {
    this.isStarted = false
    this.closeConnection()
    this.status$.next('connecting')
  }

  /** While `isPaused`, no socket is open and none is attempted. */
  setPaused(isPaused: boolean): void {
    if (isPaused === this.isPaused) return
    this.isPaused = isPaused
    this.status$.next('connecting')
    if (this.isStarted) this.start()
  }

  /** Drops the frame unless the status is `open`. */
  send(frame: ClientFrame): void {
    if (this.status$.value === 'open') this.outgoing$.next(frame)
  }

  /** Pings an open socket, and otherwise reconnects without waiting for the backoff. */
  checkConnection(): void {
    if (!this.isStarted) return
    if (this.status$.value === 'open') this.sendPing()
    else this.start()
  }

  handleNetworkLoss(): void {
    this.scheduleReconnect('offline')
  }

  private connect(): void {
    this.closeConnection()
    if (this.isPaused) return
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleFailure())
    this.connection = defer(() => this.session.getAccessToken())
      .pipe(switchMap((accessToken) => this.openAuthenticatedSocket(accessToken)))
      .subscribe({ next: (event) => this.handleEvent(event), error: () => this.handleFailure() })
  }

  private openAuthenticatedSocket(accessToken: string): Observable<ServerEvent> {
    const handleClose = (error: unknown): void => {
      const isRevoked =
        error instanceof SocketClosedError && error.closeCode === SOCKET_CLOSE_CODES.reauthenticate
      // The WebSocket API hides a handshake's HTTP status, so any failed handshake may be a 401.
      if (isRevoked || this.status$.value !== 'open')
        this.session.invalidateAccessToken(accessToken)
    }
    return this.openSocket(accessToken, this.outgoing$).pipe(tap({ error: handleClose }))
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready' || event.type === 'pong') {
      this.isAwaitingPong = false
      this.setTimer(HEARTBEAT_INTERVAL_MS, () => this.sendPing())
    }
    if (event.type === 'ready') {
      this.failureCount = 0
      this.status$.next('open')
    }
    this.events$.next(event)
  }

  private sendPing(): void {
    if (this.isAwaitingPong) return
    this.isAwaitingPong = true
    this.setTimer(RESPONSE_TIMEOUT_MS, () => this.handleFailure())
    this.send({ type: 'ping' })
  }

  private handleFailure(): void {
    this.scheduleReconnect(this.status$.value === 'open' ? 'connecting' : 'offline')
  }

  private scheduleReconnect(status: ConnectionStatus): void {
    if (!this.isStarted) return
    this.closeConnection()
    const backoffMs = Math.min(MAX_BACKOFF_MS, MIN_BACKOFF_MS * 2 ** this.failureCount)
    this.failureCount += 1
    // The jitter spreads the reconnects of a whole tower after a server restart.
    this.setTimer(backoffMs * (0.5 + Math.random() / 2), () => this.connect())
    this.status$.next(status)
  }

  private closeConnection(): void {
    clearTimeout(this.timer)
    this.connection?.unsubscribe()
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
