import { createServer, type Server, type ServerOptions } from '@oriel/server/createServer'
import { systemClock } from '@oriel/server/lib/clock'
import { parseSettings } from '@oriel/server/lib/settings'
import { createServices, type Services } from '@oriel/server/services'

import { type StandIns, startStandIns } from './standIns'
import { createStoreStandIn, type StoreStandIn } from './standIns/store'

type DevServerOptions = Omit<ServerOptions, 'settings' | 'services'> & {
  environment: Record<string, string | undefined> & { PUBLIC_URL: string }
  services?: Partial<Services>
}

export type DevServer = Server & {
  standIns: StandIns & { store: StoreStandIn }
  /** The complete settings, for starting another process on the same database and stand-ins. */
  environment: Record<string, string | undefined>
}

/** The real server, with its outside services pointed at loopback stand-ins. */
export async function createDevServer(options: DevServerOptions): Promise<DevServer> {
  const store = createStoreStandIn(options.services?.clock ?? systemClock)
  const standIns = { ...(await startStandIns(options.environment.PUBLIC_URL)), store }
  const standInList = Object.values(standIns)
  const environment = {
    AUTH_SECRET: 'demo-tower-secret-7f3a9c1e5b8d2046-kqzxwvj',
    ...Object.fromEntries(standInList.flatMap((standIn) => Object.entries(standIn.environment))),
    ...options.environment
  }
  const settings = parseSettings(environment)
  const services = { ...createServices(settings), storeReceiptVerifier: store, ...options.services }
  const server = await createServer({ ...options, settings, services })
  for (const standIn of standInList) standIn.registerPages(server.app)

  return {
    ...server,
    standIns,
    environment,
    async stop() {
      await server.stop()
      await Promise.all(standInList.map((standIn) => standIn.stop()))
    }
  }
}
