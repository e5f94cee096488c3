import { spawn } from 'node:child_process'
import { once } from 'node:events'

import { waitUntil } from './waitUntil'

/** Runs Node with `nodeArguments` and waits until it answers `/health` on `environment.PORT`. */
export async function startNodeServer(
  nodeArguments: string[],
  environment: Record<string, string>
) {
  const url = `http://127.0.0.1:${environment.PORT}`
  const child = spawn(process.execPath, nodeArguments, {
    // The production entry would read a developer's .env from the project's root.
    cwd: new URL('.', import.meta.url),
    env: { ...process.env, ...environment },
    stdio: ['ignore', process.env.TEST_LOG ? 'inherit' : 'ignore', 'inherit']
  })
  // A run that fails must not leave the server behind.
  const killChild = () => child.kill()
  process.once('exit', killChild)
  const exit = once(child, 'exit').finally(() => process.off('exit', killChild))
  await waitUntil(async () => {
    if (child.exitCode !== null)
      throw new Error(`server process exited with code ${child.exitCode}`)
    return (await fetch(`${url}/health`).catch(() => undefined))?.ok
  }, 120_000)
  return {
    url,
    pid: child.pid,
    hasExited: () => child.exitCode !== null,
    /** Resolves to the exit code, which is null after SIGKILL. */
    async kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal)
      return (await exit)[0]
    }
  }
}
