import { existsSync } from 'node:fs'
import { userInfo } from 'node:os'

import { connectClient } from '@oriel/server/db/migrate'
import { isDemoDatabase } from '@oriel/server/features/tower/demoGuard'
import { StartupError } from '@oriel/server/lib/startup'
import type pg from 'pg'

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql'
const INVALID_CATALOG_NAME = '3D000'

/** Defaults to `oriel_dev` on the local server, as the current user, like `psql` connects. */
export function getDevDatabaseUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env
  const hasLocalSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`)
  const host = PGHOST ?? (hasLocalSocket ? DEBIAN_SOCKET_DIRECTORY : '127.0.0.1')
  return (
    DATABASE_URL ||
    `postgres://${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}/oriel_dev`
  )
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`)
}

/** Runs `operation` in the maintenance database of the server at `databaseUrl`. */
export async function runMaintenance<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'))
  return operation(client).finally(() => client.end())
}

async function connectOrCreate(databaseUrl: string): Promise<pg.Client> {
  try {
    return await connectClient(databaseUrl)
  } catch (error) {
    const { code } = (error as Error).cause as { code?: string }
    if (code !== INVALID_CATALOG_NAME) throw error
  }
  const name = decodeURIComponent(databaseUrl.match(/^\w+:\/\/[^/]*\/([^?]*)/)?.[1] ?? '')
  await runMaintenance(databaseUrl, (client) =>
    client.query(
      `create database ${client.escapeIdentifier(name)} encoding 'UTF8' template template0`
    )
  )
  return connectClient(databaseUrl)
}

/** True without tables, and for Oriel's schema without users, which an interrupted seed leaves. */
async function isEmptyDatabase(client: pg.Client): Promise<boolean> {
  const { rows } = await client.query<{ tablename: string }>(
    "select tablename from pg_tables where schemaname = 'public'"
  )
  if (!rows.some(({ tablename }) => tablename === 'unit_status_changes')) return rows.length === 0
  return (await client.query('select from users limit 1')).rowCount === 0
}

/** Creates the database if it is missing. Refuses one that holds anything but the demo tower. */
export async function prepareDevDatabase(databaseUrl: string): Promise<{ needsSeed: boolean }> {
  const client = await connectOrCreate(databaseUrl)
  try {
    if (await isDemoDatabase(client)) return { needsSeed: false }
    if (await isEmptyDatabase(client)) return { needsSeed: true }
    throw new StartupError(
      `Database "${client.database}" is neither empty nor the demo tower. Set DATABASE_URL to another one.`
    )
  } finally {
    await client.end()
  }
}
