import { readFile } from 'node:fs/promises'

import type { Context } from '@oriel/server/context'
import { createPool } from '@oriel/server/db/connection'

/** Copies the database's rows. It keeps one connection, on which the restore's plans stay cached. */
export async function createSnapshot({ settings, logger }: Context) {
  const pool = createPool(
    { connectionString: settings.DATABASE_URL, max: 1, idleTimeoutMillis: 0 },
    logger
  )
  await pool.query(await readFile(new URL('databaseSnapshot.sql', import.meta.url), 'utf8'))
  return {
    /** Drops queued background work. Restores the rows unless some work is still running. */
    async restore(): Promise<'restored' | 'busy' | 'schema_changed' | 'too_large'> {
      const { rows } = await pool.query('select snapshot.restore() as outcome')
      return rows[0].outcome
    },
    close: () => pool.end()
  }
}

export type Snapshot = Awaited<ReturnType<typeof createSnapshot>>
