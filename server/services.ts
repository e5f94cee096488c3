import { type Clock, systemClock } from './lib/clock'
import { createLogger, type Logger } from './lib/logger'
import { createSmtpMailer, type Mailer } from './lib/mailer'
import type { Settings } from './lib/settings'

/** Everything outside the process and the database. An entry point hands these to the server. */
export type Services = {
  clock: Clock
  logger: Logger
  mailer: Mailer
}

export function createServices(settings: Settings): Services {
  return {
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings)
  }
}
