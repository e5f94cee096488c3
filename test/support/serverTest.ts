import { test as baseTest } from 'vitest'

import { createSharedServer } from './sharedServer'
import type { TestServer } from './testServer'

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

/** A test with a server on a reset database, and a signed-in client for each login that it names. */
export const test = baseTest.extend<
  { server: TestServer } & Record<(typeof CLIENT_LOGINS)[number], TestClient>
>({
  // Vitest reads a fixture's dependencies from its destructured first parameter.
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const sharedServer = createSharedServer()
      await provide(sharedServer)
      await sharedServer.stop()
    },
    { scope: 'worker' }
  ],
  server: async ({ sharedServer }, provide) => provide(await sharedServer.acquire()),
  ...clientFixtures
})
