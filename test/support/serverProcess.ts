import { fileURLToPath } from 'node:url'

import { startNodeServer } from './nodeProcess'

const DEV_ENTRY = fileURLToPath(new URL('../../dev/server/main.ts', import.meta.url))

/** Starts the dev entry as a separate process, on the system clock. */
export function startServerProcess(environment: Record<string, string>, port: number) {
  return startNodeServer(['--import', 'tsx', DEV_ENTRY, '--server-only'], {
    ...environment,
    PORT: String(port)
  })
}
