import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres'
import type { PgDatabase } from 'drizzle-orm/pg-core'
import pg from 'pg'

import type { Logger } from '../lib/logger'

/** The pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>

const CONNECT_TIMEOUT_MS = 10_000

export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    ...config
  })
  // An "error" event without a listener terminates the process. The pool listens on idle clients
  // only, so each client gets its own listener; the pool then re-emits the idle clients' errors.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'))
  )
  pool.on('error', (error) => logger.debug({ err: error }, 'idle database connection removed'))
  return pool
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' })
}
