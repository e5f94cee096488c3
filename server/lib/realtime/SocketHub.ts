import type { ServerEvent } from '@oriel/contract/events'
import { SOCKET_CLOSE_CODES } from '@oriel/contract/socket'

import type { Connection } from './Connection'
import type { DatabaseListener } from './DatabaseListener'
import { EVENT_CHANNEL, type EventNotification } from './publish'
import { getViewerTopics, type Topic } from './topics'

/** `frame` is parsed JSON that the handler must validate. */
export type FrameHandler = (
  connection: Connection,
  frame: Record<string, unknown>
) => void | Promise<void>

/** This process's sockets, indexed by topic. */
export class SocketHub {
  readonly frameHandlers = new Map<string, FrameHandler>()
  /** Incremented whenever sockets are closed by topic. A handshake uses it to detect a race. */
  disconnectVersion = 0
  private readonly subscribers = new Map<Topic, Set<Connection>>()
  private readonly changeHandlers: ((connection: Connection) => void)[] = []

  constructor(listener: DatabaseListener) {
    listener.onNotification(EVENT_CHANNEL, (payload) => {
      const { topics, event } = JSON.parse(payload) as EventNotification
      if (event) this.deliver(topics, event)
      else this.disconnect(topics, SOCKET_CLOSE_CODES.reauthenticate)
    })
    listener.onDisconnect(() => this.requestResync())
  }

  /** Calls `handler` after a connection was added or removed. */
  onConnectionChange(handler: (connection: Connection) => void): void {
    this.changeHandlers.push(handler)
  }

  add(connection: Connection): void {
    for (const topic of getViewerTopics(connection.viewer)) {
      const connections = this.subscribers.get(topic) ?? new Set()
      this.subscribers.set(topic, connections.add(connection))
    }
    for (const handler of this.changeHandlers) handler(connection)
  }

  remove(connection: Connection): void {
    for (const topic of getViewerTopics(connection.viewer)) {
      const connections = this.subscribers.get(topic)
      connections?.delete(connection)
      if (connections?.size === 0) this.subscribers.delete(topic)
    }
    for (const handler of this.changeHandlers) handler(connection)
  }

  hasConnections(topic: Topic): boolean {
    return this.subscribers.has(topic)
  }

  getConnections(topics: Topic[]): Set<Connection> {
    const connections = new Set<Connection>()
    for (const topic of topics) {
      for (const connection of this.subscribers.get(topic) ?? []) connections.add(connection)
    }
    return connections
  }

  /** Sends to this process's sockets only. Operations call `publishEvent` instead. */
  deliver(topics: Topic[], event: ServerEvent): void {
    const frame = JSON.stringify(event)
    for (const connection of this.getConnections(topics)) connection.sendSerialized(frame)
  }

  /** Closes every socket, because events may have been missed. Clients reconnect and refetch. */
  requestResync(): void {
    this.disconnect(['tower'], SOCKET_CLOSE_CODES.tryAgainLater)
  }

  private disconnect(topics: Topic[], code: number): void {
    this.disconnectVersion += 1
    for (const connection of this.getConnections(topics)) connection.close(code)
  }
}
