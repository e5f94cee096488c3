import type { StandIn } from '../standIn'

export type PushStandIn = StandIn

export async function startPushStandIn(): Promise<PushStandIn> {
  return {
    environment: {},
    isAvailable: true,
    pagePath: '/dev/push',
    registerPages() {},
    async stop() {}
  }
}
