import type { Duplex } from 'node:stream'

import type { ServerEvent } from '@oriel/contract/events'
import type { WebSocket } from 'ws'

import type { SessionViewer } from '../viewer'

const MAX_BUFFERED_BYTES = 8 * 1024 * 1024
const RATE_WINDOW_MS = 10_000
export const MAX_FRAMES_PER_WINDOW = 5000

/** One authenticated socket. */
export class Connection {
  private isAwaitingPong = false
  private windowStartMs = 0
  private windowFrameCount = 0

  constructor(
    readonly viewer: SessionViewer,
    private readonly socket: WebSocket,
    private readonly stream: Duplex
  ) {
    socket.on('pong', () => {
      this.isAwaitingPong = false
    })
  }

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN
  }

  send(event: ServerEvent): void {
    this.sendSerialized(JSON.stringify(event))
  }

  sendSerialized(frame: string): void {
    if (!this.isOpen) return
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate()
      return
    }
    // Frames written in the same tick leave in one system call.
    if (this.stream.writableCorked === 0) {
      this.stream.cork()
      process.nextTick(() => this.stream.uncork())
    }
    this.socket.send(frame)
  }

  /** Counts one received frame. Returns false when the client exceeds the frame rate limit. */
  consumeFrameQuota(): boolean {
    const nowMs = performance.now()
    if (nowMs - this.windowStartMs > RATE_WINDOW_MS) {
      this.windowStartMs = nowMs
      this.windowFrameCount = 0
    }
    this.windowFrameCount += 1
    return this.windowFrameCount <= MAX_FRAMES_PER_WINDOW
  }

  /** Terminates the socket if the previous ping is unanswered, and otherwise sends the next. */
  checkHeartbeat(): void {
    if (this.isAwaitingPong) {
      this.socket.terminate()
      return
    }
    this.isAwaitingPong = true
    this.socket.ping()
  }

  close(code: number): void {
    this.socket.close(code)
  }
}
