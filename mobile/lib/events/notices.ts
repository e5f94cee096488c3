import type { noticeEvents } from '@oriel/contract/notices/events'
import { noticeRoutes } from '@oriel/contract/notices/routes'

import { getRouteKey } from '../query/RouteCache'
import type { EventHandlers } from './types'

export const noticeEventHandlers: EventHandlers<keyof typeof noticeEvents> = {
  async 'notice.updated'({ noticeId }, { cache }) {
    await Promise.all([
      cache.invalidateRoutes([noticeRoutes.listNotices, noticeRoutes.listReportCounts]),
      cache.invalidate(getRouteKey(noticeRoutes.getNotice, { params: { id: noticeId } }))
    ])
  }
}
