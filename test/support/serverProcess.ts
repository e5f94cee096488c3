import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

import { waitUntil } from './waitUntil'

const DEV_ENTRY = fileURLToPath(new URL('../../dev/server/main.ts', import.meta.url))

/** Starts the dev entry as a separate process, on the system clock, and waits until it is healthy. */
export async function startServerProcess(environment: Record<string, string>, port: number) {
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, ['--import', 'tsx', DEV_ENTRY, '--server-only'], {
    env: {
      ...process.env,
      ...environment,
      PORT: String(port),
      LOG_LEVEL: process.env.TEST_LOG ? 'warn' : 'silent'
    },
    stdio: ['ignore', process.env.TEST_LOG ? 'inherit' : 'ignore', 'inherit']
  })
  const exit = once(child, 'exit')
  await waitUntil(async () => {
    if (child.exitCode !== null)
      throw new Error(`server process exited with code ${child.exitCode}`)
    return (await fetch(`${url}/health`).catch(() => undefined))?.ok
  }, 120_000)
  return {
    url,
    hasExited: () => child.exitCode !== null,
    /** Resolves to the exit code, which is null after SIGKILL. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal)
      return (await exit)[0]
    }
  }
}
