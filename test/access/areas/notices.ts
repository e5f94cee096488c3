import { noticeRoutes } from '@oriel/contract/notices/routes'

import {
  buildNoticeBody,
  createNotice,
  reportDisruption,
  resolveNotice
} from '../../fixtures/notices'
import { getUnit } from '../../fixtures/office'
import { type AccessExpectations, HALDEN, KESTREL, SIGNED_IN, STAFF } from '../expectations'

const READERS = [...HALDEN, ...STAFF]

async function createNoticeParams(server) {
  return { id: (await createNotice(server)).id }
}

async function createNoticeInput(server) {
  return { params: await createNoticeParams(server) }
}

export const expectations: AccessExpectations = {
  routes: [
    {
      route: noticeRoutes.listNotices,
      allowed: SIGNED_IN,
      markerVisibleTo: READERS,
      createInput: async (server) => ({ marker: (await createNotice(server)).id })
    },
    {
      route: noticeRoutes.getNotice,
      allowed: READERS,
      notFound: KESTREL,
      createInput: createNoticeInput
    },
    {
      route: noticeRoutes.createNotice,
      allowed: STAFF,
      createInput: async (server) => ({ body: await buildNoticeBody(server) })
    },
    {
      route: noticeRoutes.addNoticeUpdate,
      allowed: STAFF,
      createInput: async (server) => ({
        params: await createNoticeParams(server),
        body: { body: 'The engineer is on site' }
      })
    },
    { route: noticeRoutes.resolveNotice, allowed: STAFF, createInput: createNoticeInput },
    {
      route: noticeRoutes.saveReport,
      allowed: HALDEN,
      notFound: KESTREL,
      createInput: async (server, persona) => ({
        params: await createNoticeParams(server),
        body: { unitId: (await getUnit(server, KESTREL.includes(persona) ? '15A' : '12A')).id }
      })
    },
    {
      route: noticeRoutes.deleteReport,
      allowed: HALDEN,
      notFound: KESTREL,
      createInput: createNoticeInput
    },
    {
      route: noticeRoutes.sendFeedback,
      allowed: HALDEN,
      notFound: KESTREL,
      async createInput(server, persona) {
        const params = await createNoticeParams(server)
        if (HALDEN.includes(persona)) await reportDisruption(server, params, persona)
        await resolveNotice(server, params)
        return { params, body: { isWorking: false } }
      }
    },
    { route: noticeRoutes.listReportCounts, allowed: STAFF }
  ],
  events: [
    {
      type: 'notice.updated',
      recipients: SIGNED_IN,
      prepare: async (server) => ({
        trigger: () => createNotice(server, { scope: 'tower' }),
        changedQueries: [[noticeRoutes.listNotices]]
      })
    },
    {
      type: 'notice.updated',
      recipients: READERS,
      async prepare(server) {
        const params = await createNoticeParams(server)
        return {
          trigger: () => resolveNotice(server, params),
          changedQueries: [[noticeRoutes.listNotices], [noticeRoutes.getNotice, { params }]]
        }
      }
    },
    {
      type: 'notice.updated',
      recipients: [...STAFF, 'member'],
      async prepare(server) {
        const params = await createNoticeParams(server)
        return {
          trigger: () => reportDisruption(server, params),
          changedQueries: [
            [noticeRoutes.listReportCounts],
            [noticeRoutes.listNotices],
            [noticeRoutes.getNotice, { params }]
          ]
        }
      }
    }
  ]
}
