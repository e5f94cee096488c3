import type { StoreReceiptVerifier } from './features/memberships/storeReceiptVerifier'
import { type Clock, systemClock } from './lib/clock'
import { createLogger, type Logger } from './lib/logger'
import { createSmtpMailer, type Mailer } from './lib/mailer'
import { createHyperswitchProvider } from './lib/payments/hyperswitch'
import type { PaymentProvider } from './lib/payments/paymentProvider'
import { createPushSenders, type PushSenders } from './lib/push/pushSenders'
import type { Settings } from './lib/settings'

/** Everything outside the process and the database. An entry point hands these to the server. */
export type Services = {
  clock: Clock
  logger: Logger
  mailer: Mailer
  pushSenders: PushSenders
  /** Undefined if no provider is configured. */
  paymentProvider?: PaymentProvider
  /** The production entry hands in none. */
  storeReceiptVerifier?: StoreReceiptVerifier
}

export function createServices(settings: Settings): Services {
  return {
    clock: systemClock,
    logger: createLogger(settings.LOG_LEVEL),
    mailer: createSmtpMailer(settings),
    pushSenders: createPushSenders(settings),
    paymentProvider: createHyperswitchProvider(settings)
  }
}
