import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import { fileURLToPath } from 'node:url'

import type { Stop } from '@oriel/server/lib/startup'

type BundlerOptions = { appPort: number; serverPort: number; isLan: boolean }

/** Starts Expo in the dev workspace. If it exits by itself, the server is stopped too. */
export function startBundler({ appPort, serverPort, isLan }: BundlerOptions): Stop {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli')
  const expoArguments = ['start', '--port', String(appPort), isLan ? '--lan' : '--localhost']
  const bundler = spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', expoCli, ...expoArguments],
    {
      cwd: fileURLToPath(new URL('..', import.meta.url)),
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
        ...process.env,
        EXPO_PUBLIC_SERVER_PORT: String(serverPort)
      }
    }
  )
  const exit = once(bundler, 'exit').then(() => process.emit('SIGTERM', 'SIGTERM'))
  return async () => {
    bundler.kill()
    await exit
  }
}
