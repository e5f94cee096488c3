import { type MailStandIn, startMailStandIn } from './mail'

export type StandIns = { mail: MailStandIn }

export async function startStandIns(_serverUrl: string): Promise<StandIns> {
  return { mail: await startMailStandIn() }
}
