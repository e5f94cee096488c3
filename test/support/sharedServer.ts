// Starting a server costs more than most tests. A server keeps its state in PostgreSQL, so the
// tests of one worker share one, and its database and stand-ins are reset before each test.
import { setTimeout as sleep } from 'node:timers/promises'

import { createSnapshot, type Snapshot } from './databaseSnapshot'
import { createSignInHelpers } from './signIn'
import { DEFAULT_TEST_TIME, startTestServer, type TestServer } from './testServer'

const IDLE_TIMEOUT_MS = 3000
const IDLE_POLL_INTERVAL_MS = 5

/** Returns false if the last test changed the schema, or left many rows or work that does not end. */
async function resetDatabase({ context, database }: TestServer, snapshot: Snapshot) {
  const pool = database.$client
  context.hub.requestResync()
  const deadlineMs = performance.now() + IDLE_TIMEOUT_MS
  while (performance.now() < deadlineMs) {
    await sleep(IDLE_POLL_INTERVAL_MS)
    if (context.hub.hasConnections('tower') || pool.idleCount < pool.totalCount) continue
    const outcome = await snapshot.restore()
    if (outcome !== 'busy') return outcome === 'restored'
  }
  return false
}

function resetStandIns({ mail, push, payments, store }: TestServer['standIns']) {
  for (const standIn of [mail, push, payments, store]) standIn.isAvailable = true
  mail.messages.length = 0
  push.pushes.length = 0
  push.deadTokens.clear()
  payments.simulator.intents.clear()
  payments.simulator.webhooks.length = 0
  payments.simulator.deliversWebhooks = true
  store.outcome = 'purchased'
  store.cancelledAccountIds.clear()
}

export function createSharedServer(options: Parameters<typeof startTestServer>[0] = {}) {
  let server: TestServer | undefined
  let snapshot: Snapshot | undefined

  async function stop() {
    await snapshot?.close()
    await server?.stop()
    snapshot = undefined
    server = undefined
  }

  /** Returns the server in the state of a newly started one. */
  async function acquire(): Promise<TestServer> {
    if (server && !(await resetDatabase(server, snapshot))) await stop()
    if (!server) {
      // The request counters are in memory, so they add up over the tests.
      const environment = { USER_REQUESTS_PER_MINUTE: '1000000' }
      server = await startTestServer({ environment, ...options })
      snapshot = await createSnapshot(server.context)
    }
    resetStandIns(server.standIns)
    server.clock.setTime(DEFAULT_TEST_TIME)
    server.logLines.length = 0
    return { ...server, ...createSignInHelpers(server.url, server) }
  }

  return { acquire, stop }
}
