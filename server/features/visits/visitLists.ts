import { dateSchema, idSchema, timeSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { getLocalDate } from '@oriel/contract/time'
import { getEarliestOnSiteDate } from '@oriel/contract/visits/rules'
import type { Visit, VisitCounts, VisitFilter, VisitView } from '@oriel/contract/visits/schemas'
import { and, asc, eq, gte, isNull, lt, or, type SQL, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { containsText, isAnyId } from '../../db/queries'
import { users } from '../../db/schema/people'
import { visits } from '../../db/schema/visits'
import type { Viewer } from '../../lib/viewer'
import { buildNameFilter, searchCompanyIds } from '../people/nameSearch'
import { getTower } from '../tower/tower'
import { getOwnerFilter, getVisitAccessFilter } from './access'
import { hostCompanyName, selectVisits } from './visitRows'

async function getViewFilters(
  context: Context,
  requestedDate?: string
): Promise<Record<VisitView, SQL | undefined>> {
  const now = context.clock.now()
  const { timeZone } = await getTower(context)
  const date = requestedDate ?? getLocalDate(now, timeZone)
  return {
    all: undefined,
    upcoming: gte(visits.date, date),
    past: lt(visits.date, date),
    day: eq(visits.date, date),
    due: and(eq(visits.date, date), eq(visits.status, 'expected')),
    on_site: and(
      gte(visits.date, getEarliestOnSiteDate(now, timeZone)),
      eq(visits.status, 'arrived'),
      isNull(visits.checkedOutAt)
    )
  }
}

async function buildSearchFilter(context: Context, search: string): Promise<SQL | undefined> {
  const compactSearch = search.replace(/[\s-]/g, '')
  return and(
    // Bounds a search over all dates by the retention period.
    isNull(visits.erasedAt),
    or(
      containsText(visits.visitorName, search),
      containsText(visits.visitorCompany, search),
      await buildNameFilter(context, visits.hostId, users, search),
      isAnyId(visits.companyId, await searchCompanyIds(context, search)),
      compactSearch
        ? containsText(sql`translate(${visits.plate}, ' -', '')`, compactSearch)
        : undefined
    )
  )
}

export async function listVisits(
  context: Context,
  viewer: Viewer,
  query: PageQuery & VisitFilter
): Promise<Page<Visit>> {
  const view = query.view ?? (query.date ? 'day' : 'all')
  const keyset = createKeyset(query, view === 'all' || view === 'past' ? 'desc' : 'asc', [
    [visits.date, dateSchema],
    [visits.windowStart, timeSchema],
    [visits.id, idSchema]
  ])
  const viewFilters = await getViewFilters(context, query.date)
  const filter = and(
    getVisitAccessFilter(viewer),
    viewFilters[view],
    query.userId ? getOwnerFilter(query.userId) : undefined,
    query.groupId ? eq(visits.groupId, query.groupId) : undefined,
    query.search ? await buildSearchFilter(context, query.search) : undefined,
    keyset.filter
  )
  const rows = await selectVisits(context, filter, keyset)
  return keyset.toPage(rows, (row) => [row.date, row.windowStart, row.id])
}

export async function countVisits(context: Context, date?: string): Promise<VisitCounts> {
  const { database } = context
  const viewFilters = await getViewFilters(context, date)
  return {
    dayCount: await database.$count(visits, viewFilters.day),
    dueCount: await database.$count(visits, viewFilters.due),
    onSiteCount: await database.$count(visits, viewFilters.on_site)
  }
}

/** Ordered by the host's company, which is how a roll call proceeds. */
export async function listOnSiteVisits(context: Context): Promise<Visit[]> {
  const viewFilters = await getViewFilters(context)
  return selectVisits(context, viewFilters.on_site, {
    orderBy: [asc(hostCompanyName), asc(visits.visitorName)]
  })
}
