import type { FastifyInstance } from 'fastify'

import type { Context } from './context'
import { createDatabase, createPool } from './db/connection'
import { migrateDatabase } from './db/migrate'
import { features } from './features'
import { authenticate } from './features/auth/authenticate'
import { createAuth } from './features/auth/createAuth'
import { createApp } from './lib/http/createApp'
import { registerWebApp } from './lib/http/webApp'
import { createJobQueue } from './lib/jobQueue'
import { DatabaseListener } from './lib/realtime/DatabaseListener'
import { SocketHub } from './lib/realtime/SocketHub'
import { attachSocketServer } from './lib/realtime/socketServer'
import type { Settings } from './lib/settings'
import { StartupError, type Stop } from './lib/startup'
import type { Services } from './services'

export type ServerOptions = {
  settings: Settings
  services: Services
  /** The exported browser app, to serve under `/app`. */
  webAppDirectory?: string
  /** Whether this process triggers the cron schedules. Defaults to true. */
  runsSchedules?: boolean
}

export type Server = {
  app: FastifyInstance
  context: Context
  listen: () => Promise<void>
  stop: Stop
}

async function listenOnPort(app: FastifyInstance, { HOST, PORT }: Settings): Promise<void> {
  try {
    await app.listen({ host: HOST, port: PORT, backlog: 4096 })
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error
    throw new StartupError(`Port ${PORT} is in use. Set PORT to a free port.`)
  }
}

/** Migrates the database and starts the job workers. Call `listen` to accept requests. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { settings, services, webAppDirectory, runsSchedules = true } = options
  const { logger } = services
  const databaseUrl = settings.DATABASE_URL
  await migrateDatabase(databaseUrl)

  const pool = createPool({ connectionString: databaseUrl }, logger)
  const database = createDatabase(pool)
  const listener = new DatabaseListener(databaseUrl, logger)
  const jobs = createJobQueue({ databaseUrl, logger, runsSchedules })
  const context: Context = {
    ...services,
    settings,
    database,
    auth: createAuth(database, settings),
    jobs,
    hub: new SocketHub(listener),
    listener,
    features
  }

  const app = await createApp(context, authenticate)
  if (webAppDirectory) await registerWebApp(app, webAppDirectory)
  const closeSockets = attachSocketServer(app.server, context, authenticate)
  await jobs.start(
    context,
    features.flatMap((feature) => feature.jobs ?? [])
  )
  const featureStops = features.flatMap((feature) => feature.start?.(context) ?? [])
  await listener.connect()

  return {
    app,
    context,
    listen: () => listenOnPort(app, settings),
    async stop() {
      closeSockets()
      await app.close()
      await Promise.all(featureStops.map((stopFeature) => stopFeature()))
      await jobs.stop()
      await listener.close()
      await pool.end()
      services.mailer.close()
    }
  }
}
