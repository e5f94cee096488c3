import { setTimeout as sleep } from 'node:timers/promises'

import type { FastifyInstance } from 'fastify'

const DRAIN_TIMEOUT_MS = 10_000
const POLL_INTERVAL_MS = 10

/**
 * Lets running requests finish before `forceCloseConnections` applies. Without that option, a
 * keep-alive connection that is busy at shutdown holds the server open until its timeout.
 */
export function drainRequestsOnClose(app: FastifyInstance): void {
  let runningCount = 0
  app.server.on('request', (_request, response) => {
    runningCount += 1
    response.once('close', () => (runningCount -= 1))
  })
  app.addHook('preClose', async () => {
    const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS
    while (runningCount > 0 && Date.now() < deadlineMs) await sleep(POLL_INTERVAL_MS)
  })
}
