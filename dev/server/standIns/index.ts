import { type MailStandIn, startMailStandIn } from './mail'
import { type PaymentStandIn, startPaymentStandIn } from './payments'
import { type PushStandIn, startPushStandIn } from './push'

export type StandIns = { mail: MailStandIn; push: PushStandIn; payments: PaymentStandIn }

export async function startStandIns(serverUrl: string): Promise<StandIns> {
  return {
    mail: await startMailStandIn(),
    push: await startPushStandIn(),
    payments: await startPaymentStandIn(serverUrl)
  }
}
