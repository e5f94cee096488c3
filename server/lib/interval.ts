import { setTimeout as sleep } from 'node:timers/promises'

import type { Logger } from './logger'
import type { Stop } from './startup'

/** Runs `task` in this process, `intervalMs` after its previous run ended. Failures are logged. */
export function startInterval(task: () => Promise<void>, intervalMs: number, logger: Logger): Stop {
  const controller = new AbortController()

  async function runUntilAborted(): Promise<void> {
    while (!controller.signal.aborted) {
      try {
        await sleep(intervalMs, undefined, { signal: controller.signal })
        await task()
      } catch (error) {
        if (!controller.signal.aborted) logger.error({ err: error }, 'interval task failed')
      }
    }
  }

  const completion = runUntilAborted()
  return async () => {
    controller.abort()
    await completion
  }
}
