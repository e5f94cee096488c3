import { notificationRoutes } from '@oriel/contract/notifications/routes'

import { notifyClient } from '../../fixtures/notifications'
import { type AccessExpectations, SIGNED_IN } from '../expectations'

const LIST_QUERIES = [
  [notificationRoutes.listNotifications],
  [notificationRoutes.getUnreadNotifications]
]
const MUTE_INPUT = { params: { kind: 'chat' }, body: { isMuted: true } }

async function notifyMember(server) {
  const marker = 'For the member only'
  await notifyClient(server, await server.getClient('member'), { title: marker })
  return { marker }
}

export const expectations: AccessExpectations = {
  routes: [
    ...LIST_QUERIES.map(([route]) => ({
      route,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      createInput: notifyMember
    })),
    { route: notificationRoutes.markNotificationsRead, allowed: SIGNED_IN },
    {
      route: notificationRoutes.getNotificationSettings,
      allowed: SIGNED_IN,
      markerVisibleTo: ['member'],
      async createInput(server) {
        const member = await server.getClient('member')
        await member.call(notificationRoutes.setNotificationSetting, MUTE_INPUT)
        return { marker: 'chat' }
      }
    },
    {
      route: notificationRoutes.setNotificationSetting,
      allowed: SIGNED_IN,
      createInput: () => MUTE_INPUT
    },
    {
      route: notificationRoutes.registerPushToken,
      allowed: SIGNED_IN,
      createInput: () => ({ body: { platform: 'ios', token: 'ab12' } })
    },
    { route: notificationRoutes.deletePushToken, allowed: SIGNED_IN }
  ],
  events: [
    {
      type: 'notification.created',
      recipients: ['member'],
      prepare: async (server) => ({
        trigger: () => notifyMember(server),
        changedQueries: LIST_QUERIES
      })
    },
    {
      type: 'notifications.updated',
      recipients: ['member'],
      async prepare(server) {
        const member = await server.getClient('member')
        await notifyMember(server)
        return {
          async trigger() {
            await member.call(notificationRoutes.markNotificationsRead)
            await member.call(notificationRoutes.setNotificationSetting, MUTE_INPUT)
          },
          changedQueries: [...LIST_QUERIES, [notificationRoutes.getNotificationSettings]]
        }
      }
    }
  ]
}
