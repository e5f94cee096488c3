import { registerLogPage } from '../logPage'
import type { StandIn } from '../standIn'
import { startApnsService } from './apns'
import { startFcmService } from './fcm'
import type { PushState } from './pushService'

export type PushStandIn = StandIn & PushState

const PAGE_PATH = '/dev/push'
const SERVICE_NAMES = { ios: 'APNs', android: 'FCM' }

export async function startPushStandIn(): Promise<PushStandIn> {
  const state: PushState = { isAvailable: true, pushes: [], deadTokens: new Set() }
  const apns = await startApnsService(state)
  const fcm = await startFcmService(state)
  const controls: Omit<StandIn, 'isAvailable'> = {
    environment: { ...apns.environment, ...fcm.environment },
    pagePath: PAGE_PATH,
    registerPages: (app) =>
      registerLogPage(app, {
        path: PAGE_PATH,
        title: 'Push',
        items: state.pushes,
        toEntry: ({ platform, token, title, body, path }) => ({
          heading: title,
          detail: `${SERVICE_NAMES[platform]} · token ${token.slice(0, 8)}… · opens ${path}`,
          text: body
        })
      }),
    async stop() {
      await Promise.all([apns.stop(), fcm.stop()])
    }
  }
  // The services read `state`, so a caller's change to `isAvailable` must reach that object.
  return Object.assign(state, controls)
}
