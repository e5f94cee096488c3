import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

import { resolveServerPath } from '../lib/paths'
import { StartupError } from '../lib/startup'

/** Connects one client, or throws a `StartupError` that names the setting. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 })
  try {
    await client.connect()
    return client
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL=postgres://user:password@host:port/database.',
      { cause: error }
    )
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl)
  try {
    // Drizzle's migrator takes no lock. This one is released when the connection ends.
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))")
    await migrate(drizzle({ client }), { migrationsFolder: resolveServerPath('db/migrations') })
  } finally {
    await client.end()
  }
}
