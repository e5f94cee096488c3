import { test as baseTest } from 'vitest'

import { acquireDatabase, releaseDatabase } from './databasePool'
import { startTestServer, type TestServer } from './testServer'

type TestClient = Awaited<ReturnType<TestServer['signIn']>>

const CLIENT_LOGINS = [
  'member',
  'colleague',
  'admin',
  'otherMember',
  'otherAdmin',
  'reception',
  'facilities',
  'management'
] as const

const clientFixtures = Object.fromEntries(
  CLIENT_LOGINS.map((login) => [
    login,
    async ({ server }, provide) => provide(await server.getClient(login))
  ])
)

/** A test with its own server and database, and a signed-in client for each login that it names. */
export const test = baseTest.extend<
  { server: TestServer } & Record<(typeof CLIENT_LOGINS)[number], TestClient>
>({
  // Vitest reads a fixture's dependencies from its destructured first parameter.
  server: async ({ task: _task }, provide) => {
    const databaseUrl = await acquireDatabase()
    const server = await startTestServer({ databaseUrl })
    await provide(server)
    await server.stop()
    releaseDatabase(databaseUrl)
  },
  ...clientFixtures
})
