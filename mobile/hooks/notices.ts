import { noticeRoutes } from '@oriel/contract/notices/routes'
import { coversUnit } from '@oriel/contract/notices/rules'
import { NOTICE_KINDS, type NoticeSummary, type NoticeView } from '@oriel/contract/notices/schemas'
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '@oriel/contract/pagination'
import type { Route } from '@oriel/contract/route'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useRouteList,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

const { listNotices, getNotice, listReportCounts } = noticeRoutes

export function useNotices(view: NoticeView): PagedQuery<NoticeSummary> {
  // Home and My Office filter the current notices without loading a second page.
  const limit = view === 'current' ? MAX_PAGE_SIZE : DEFAULT_PAGE_SIZE
  return useRoutePages(listNotices, { query: { view, limit } })
}

export function sortByUrgency(notices: NoticeSummary[]): NoticeSummary[] {
  return NOTICE_KINDS.flatMap((kind) => notices.filter((notice) => notice.kind === kind))
}

/** The current notices that cover the unit, most urgent first. */
export function useUnitNotices(unitId: string): NoticeSummary[] {
  const { data: notices = [] } = useNotices('current')
  return sortByUrgency(notices.filter((notice) => coversUnit(notice, unitId)))
}

export function useNotice(id: string): RouteQuery<typeof getNotice> {
  return useRouteQuery(getNotice, { params: { id } })
}

/** For staff: the number of people who report an open disruption, by unit id. */
export function useReportCounts(): Map<string, number> {
  const { data: counts = [] } = useRouteList(listReportCounts, {})
  return new Map(counts.map(({ unitId, reportCount }) => [unitId, reportCount]))
}

function createMutationHook<R extends Route>(
  route: R
): (callbacks?: RouteMutationCallbacks<R>) => RouteMutation<R> {
  return function useNoticeMutation(callbacks) {
    return useRouteMutation(route, {
      ...callbacks,
      invalidates: [listNotices, getNotice, listReportCounts]
    })
  }
}

export const useCreateNotice = createMutationHook(noticeRoutes.createNotice)
export const useAddNoticeUpdate = createMutationHook(noticeRoutes.addNoticeUpdate)
export const useResolveNotice = createMutationHook(noticeRoutes.resolveNotice)
export const useSaveReport = createMutationHook(noticeRoutes.saveReport)
export const useDeleteReport = createMutationHook(noticeRoutes.deleteReport)
export const useSendFeedback = createMutationHook(noticeRoutes.sendFeedback)
