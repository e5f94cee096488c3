import pg from 'pg'

import type { Logger } from '../logger'

const RECONNECT_DELAY_MS = 500
const HEARTBEAT_INTERVAL_MS = 10_000
const TIMEOUT_MS = 10_000

/** One LISTEN connection that reconnects. Register all handlers before `connect`. */
export class DatabaseListener {
  isConnected = false
  private readonly channelHandlers = new Map<string, (payload: string) => void>()
  private readonly disconnectHandlers: (() => void)[] = []
  private client?: pg.Client
  private timer?: NodeJS.Timeout

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger
  ) {}

  onNotification(channel: string, handler: (payload: string) => void): void {
    this.channelHandlers.set(channel, handler)
  }

  /** Notifications sent between a disconnect and the next connect are lost. */
  onDisconnect(handler: () => void): void {
    this.disconnectHandlers.push(handler)
  }

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS
    })
    this.client = client
    client.on('error', (error) => this.scheduleReconnect(client, error))
    client.on('notification', ({ channel, payload = '' }) => this.dispatch(channel, payload))
    try {
      await client.connect()
      for (const channel of this.channelHandlers.keys()) {
        await client.query(`listen ${client.escapeIdentifier(channel)}`)
      }
    } catch (error) {
      this.scheduleReconnect(client, error)
    }
    if (this.client !== client) return
    this.isConnected = true
    // An idle connection does not detect a half-open socket by itself.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.scheduleReconnect(client, error))
    }, HEARTBEAT_INTERVAL_MS)
  }

  async close(): Promise<void> {
    const { client } = this
    this.client = undefined
    this.isConnected = false
    clearTimeout(this.timer)
    await client?.end()
  }

  private dispatch(channel: string, payload: string): void {
    try {
      this.channelHandlers.get(channel)?.(payload)
    } catch (error) {
      this.logger.error({ err: error, channel }, 'notification handler failed')
    }
  }

  private scheduleReconnect(failedClient: pg.Client, error: unknown): void {
    if (this.client !== failedClient) return
    this.logger.warn({ err: error }, 'LISTEN connection lost')
    void this.close()
    for (const handler of this.disconnectHandlers) handler()
    this.timer = setTimeout(() => void this.connect(), RECONNECT_DELAY_MS)
  }
}
