import { APP_VERSION_HEADER } from '@oriel/contract/appVersion'
import { authRoutes } from '@oriel/contract/auth/routes'
import { towerRoutes } from '@oriel/contract/tower/routes'
import { createTestDatabase } from '@oriel/test/support/databases'
import { test } from '@oriel/test/support/serverTest'
import { startTestServer } from '@oriel/test/support/testServer'
import { expect, onTestFinished } from 'vitest'

async function startServer(options) {
  const server = await startTestServer(options)
  onTestFinished(server.stop)
  return server
}

test('app versions are compared by number', async () => {
  const { signedOut } = await startServer({ environment: { MIN_APP_VERSION: '1.10.0' } })
  const getStatus = async (version) =>
    (await signedOut.request(towerRoutes.getHealth, { headers: { [APP_VERSION_HEADER]: version } }))
      .status
  expect(await Promise.all(['1.9.9', '1.10.0', '2.0.0'].map(getStatus))).toEqual([426, 200, 200])
})

test.for([
  ['', '127.0.0.1'],
  ['127.0.0.1', '203.0.113.7']
])(
  'with TRUSTED_PROXIES="%s" the client address is %s',
  async ([TRUSTED_PROXIES, expectedAddress]) => {
    const server = await startServer({ environment: { TRUSTED_PROXIES } })
    await server.signedOut.request(authRoutes.getCurrentUser, {
      headers: { 'x-forwarded-for': '203.0.113.7' }
    })
    expect(server.logLines.join('')).toContain(`"ip":"${expectedAddress}"`)
  }
)

test('three servers start and migrate an empty database at once', async () => {
  const databaseUrl = await createTestDatabase({ isEmpty: true })
  const servers = await Promise.all([1, 2, 3].map(() => startServer({ databaseUrl })))
  for (const { signedOut } of servers)
    expect(await signedOut.call(towerRoutes.getHealth)).toEqual({ status: 'ok' })
})
