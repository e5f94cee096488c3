import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'

import { runUntilSignal, StartupError } from '@oriel/server/lib/startup'

import { startBundler } from './bundler'
import { getDevDatabaseUrl, prepareDevDatabase } from './database'
import { isPortFree } from './ports'
import { TEST_LOGINS } from './testLogins'

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address
  if (!address) throw new StartupError('This machine has no network address. Run without --lan.')
  return address
}

async function getFreePortSetting(name: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[name] || defaultPort)
  if (await isPortFree(port)) return port
  throw new StartupError(
    `Port ${process.env[name] || port} is not available. Set ${name} to a free port.`
  )
}

await runUntilSignal(async () => {
  const { values: flags } = parseArgs({
    options: { 'server-only': { type: 'boolean' }, lan: { type: 'boolean', default: false } }
  })
  const hasBundler = !flags['server-only']
  const serverPort = await getFreePortSetting('PORT', 4000)
  const appPort = hasBundler
    ? await getFreePortSetting('APP_PORT', 8081)
    : Number(process.env.APP_PORT || 8081)
  const hostname = flags.lan ? getLanAddress() : 'localhost'
  const serverUrl = `http://${hostname}:${serverPort}`
  const databaseUrl = getDevDatabaseUrl()

  const { needsSeed } = await prepareDevDatabase(databaseUrl)
  // Loading the server takes seconds, so a wrong port or database is reported before it.
  const { createDevServer } = await import('./createDevServer')
  const server = await createDevServer({
    environment: {
      PUBLIC_URL: serverUrl,
      APP_ORIGINS: ['localhost', '127.0.0.1', hostname]
        .map((host) => `http://${host}:${appPort}`)
        .join(),
      LOG_LEVEL: 'warn',
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: flags.lan ? '0.0.0.0' : '127.0.0.1',
      PORT: String(serverPort)
    }
  })
  if (needsSeed) {
    const { seedDemoTower } = await import('./seed')
    await seedDemoTower(server.context)
  }
  await server.listen()
  const stopBundler = hasBundler
    ? startBundler({ appPort, serverPort, isLan: flags.lan })
    : undefined

  console.log('\nOriel is running.\n')
  if (hasBundler) console.log(`  App       http://${hostname}:${appPort}`)
  console.log(`  API       ${serverUrl}/openapi.json`)
  for (const [name, { pagePath }] of Object.entries(server.standIns)) {
    console.log(`  ${name.padEnd(10)}${serverUrl}${pagePath}`)
  }
  console.log('\nTest logins (the code arrives on the mail page):\n')
  console.log(`  ${Object.values(TEST_LOGINS).join('\n  ')}\n`)

  return async () => {
    await Promise.all([stopBundler?.(), server.stop()])
  }
})
