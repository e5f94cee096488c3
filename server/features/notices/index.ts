import { noticeRoutes } from '@oriel/contract/notices/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { notifyAudienceJob } from './audience'
import { processNoticeEndsJob } from './expectedEnds'
import { addNoticeUpdate, createNotice, resolveNotice } from './posting'
import { getNotice, listNotices } from './queries'
import { listReportCounts } from './reportCounts'
import { deleteReport, saveReport, sendFeedback } from './reports'
import { noticeUserData } from './userData'

export const noticeFeature: Feature = {
  routes: bindRoutes(noticeRoutes, {
    listNotices: ({ context, viewer, query }) => listNotices(context, viewer, query),
    getNotice: ({ context, viewer, params }) => getNotice(context, viewer, params.id),
    createNotice: ({ context, viewer, body }) => createNotice(context, viewer, body),
    addNoticeUpdate: ({ context, viewer, params, body }) =>
      addNoticeUpdate(context, viewer, params.id, body),
    resolveNotice: ({ context, viewer, params, body }) =>
      resolveNotice(context, viewer, params.id, body.note),
    saveReport: ({ context, viewer, params, body }) =>
      saveReport(context, viewer, params.id, body.unitId),
    deleteReport: ({ context, viewer, params }) => deleteReport(context, viewer, params.id),
    sendFeedback: ({ context, viewer, params, body }) =>
      sendFeedback(context, viewer, params.id, body.isWorking),
    listReportCounts: ({ context }) => listReportCounts(context).then(toSinglePage)
  }),
  jobs: [notifyAudienceJob, processNoticeEndsJob],
  cardLoaders: { notice: getNotice },
  userData: noticeUserData
}
