import type { Settings } from '../settings'
import type { PaymentProvider } from './paymentProvider'

export function createHyperswitchProvider(_settings: Settings): PaymentProvider | undefined {
  return undefined
}
