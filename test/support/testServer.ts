import { PassThrough } from 'node:stream'

import { runInTransaction } from '@oriel/server/context'
import { createLogger } from '@oriel/server/lib/logger'

import { createDevServer } from '../../dev/server/createDevServer'
import { seedActivity } from '../../dev/server/seed'
import { createTestDatabase } from './databases'
import { findFreePort } from './ports'
import { createSignInHelpers } from './signIn'

/** Tuesday, 09:00 in the demo tower (Europe/Berlin, UTC+2). */
export const DEFAULT_TEST_TIME = '2027-06-15T07:00:00.000Z'

/** A clock that runs at normal speed from wherever it was set. */
function createTestClock(startInstant: string) {
  let offsetMs = Date.parse(startInstant) - Date.now()
  return {
    now: () => new Date(Date.now() + offsetMs).toISOString(),
    setTime(instant: string) {
      offsetMs = Date.parse(instant) - Date.now()
    },
    advanceMinutes(minutes: number) {
      offsetMs += minutes * 60_000
    }
  }
}

/**
 * Starts the real server in this process, on a real port and its own database. The database holds
 * the demo tower's companies, people and units, and its history only with `hasDemoActivity`.
 */
export async function startTestServer({
  now = DEFAULT_TEST_TIME,
  databaseUrl = undefined,
  hasDemoActivity = false,
  webAppDirectory = undefined,
  environment = {},
  services = {}
} = {}) {
  const port = await findFreePort()
  const url = `http://localhost:${port}`
  const clock = createTestClock(now)
  const logLines: string[] = []
  const logStream = new PassThrough().on('data', (line) => {
    logLines.push(String(line))
    if (process.env.TEST_LOG && String(line).includes('"err"')) process.stderr.write(line)
  })
  const server = await createDevServer({
    environment: {
      DATABASE_URL: databaseUrl ?? (await createTestDatabase()),
      PORT: String(port),
      PUBLIC_URL: url,
      ...environment
    },
    services: { clock, logger: createLogger('info', logStream), ...services },
    webAppDirectory,
    runsSchedules: false
  })
  if (hasDemoActivity) await runInTransaction(server.context, seedActivity)
  await server.listen()

  return {
    ...server,
    ...createSignInHelpers(url, server),
    url,
    clock,
    logLines,
    database: server.context.database,
    /** Cron schedules are off in tests. This runs a job's handler once. */
    runJob: (job, data = {}) => job.run(server.context, data)
  }
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>
