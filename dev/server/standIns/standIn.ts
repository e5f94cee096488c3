import type { Stop } from '@oriel/server/lib/startup'
import type { FastifyInstance } from 'fastify'

/** A loopback server that speaks an outside service's protocol to the real client code. */
export type StandIn = {
  /** The settings that point the server at this stand-in. */
  environment: Record<string, string>
  /** Set to false to simulate an outage. */
  isAvailable: boolean
  /** The page that shows what the stand-in received. */
  pagePath: string
  registerPages: (app: FastifyInstance) => void
  stop: Stop
}
