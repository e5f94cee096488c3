import { randomBytes } from 'node:crypto'
import { rm } from 'node:fs/promises'

import { BUNDLE_OPTIONS } from '@oriel/server/bundleOptions'
import { connectClient } from '@oriel/server/db/migrate'
import { resolveServerPath } from '@oriel/server/lib/paths'
import { build } from 'esbuild'

import { startNodeServer } from './nodeProcess'

const AUTH_SECRET = randomBytes(32).toString('base64')

/** The production entry refuses a database that is marked as the demo tower. */
async function clearDemoFlag(databaseUrl: string) {
  const client = await connectClient(databaseUrl)
  await client.query('update tower set is_demo = false').finally(() => client.end())
}

/** Bundles the production entry, and starts it as a separate process on the system clock. */
export async function startServerProcess(environment: Record<string, string>, port: number) {
  await clearDemoFlag(environment.DATABASE_URL)
  const outfile = resolveServerPath(`dist-test/main-${port}.js`)
  await build({ ...BUNDLE_OPTIONS, entryPoints: ['main.ts'], outfile })
  const settings = { AUTH_SECRET, LOG_LEVEL: 'warn', ...environment, PORT: String(port) }
  return startNodeServer([outfile], settings).finally(() => rm(outfile))
}
