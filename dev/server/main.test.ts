import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { connectClient } from '@oriel/server/db/migrate'
import { assertNotDemoDatabase } from '@oriel/server/features/tower/demoGuard'
import { createTestDatabase } from '@oriel/test/support/databases'
import { startNodeServer } from '@oriel/test/support/nodeProcess'
import { findFreePort } from '@oriel/test/support/ports'
import { test } from '@oriel/test/support/serverTest'
import { expect } from 'vitest'

import { getDevDatabaseUrl, prepareDevDatabase, replaceDatabaseName } from './database'

const ENTRY_PATH = fileURLToPath(new URL('main.ts', import.meta.url))
const NODE_ARGUMENTS = ['--import', 'tsx', ENTRY_PATH, '--server-only']

async function getStartupFailure(environment) {
  const options = { env: { ...process.env, ...environment } }
  return promisify(execFile)(process.execPath, NODE_ARGUMENTS, options).catch((error) => error)
}

test('a missing database is created and seeded, and SIGINT stops the server cleanly', async () => {
  const DATABASE_URL = replaceDatabaseName(
    getDevDatabaseUrl(),
    `${process.env.ORIEL_TEST_TEMPLATE}_missing`
  )
  const server = await startNodeServer(NODE_ARGUMENTS, { DATABASE_URL, PORT: await findFreePort() })
  expect(await server.kill('SIGINT')).toBe(0)
  expect(await prepareDevDatabase(DATABASE_URL)).toEqual({ needsSeed: false })
})

test('an unreachable database gets one line that names DATABASE_URL', async () => {
  const DATABASE_URL = `postgres://127.0.0.1:${await findFreePort()}/oriel`
  expect(await getStartupFailure({ DATABASE_URL, PORT: await findFreePort() })).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^Cannot connect to PostgreSQL.*DATABASE_URL.*\n$/)
  })
})

test('a taken port gets one line that names PORT', async ({ server }) => {
  const { stderr } = await getStartupFailure({ PORT: server.environment.PORT })
  expect(stderr).toBe(
    `Port ${server.environment.PORT} is not available. Set PORT to a free port.\n`
  )
})

test('a database with other data is refused', async () => {
  const databaseUrl = await createTestDatabase({ isEmpty: true })
  const client = await connectClient(databaseUrl)
  await client.query('create table customers ()').finally(() => client.end())
  await expect(prepareDevDatabase(databaseUrl)).rejects.toThrow('neither empty nor the demo tower')
})

test('production refuses the demo database', async () => {
  await expect(assertNotDemoDatabase(await createTestDatabase())).rejects.toThrow('demo tower')
})
