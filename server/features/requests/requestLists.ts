import { instantSchema } from '@oriel/contract/fields'
import type { Page, PageQuery } from '@oriel/contract/pagination'
import { REQUEST_DESKS } from '@oriel/contract/requests/rules'
import {
  type QueueFilter,
  type QueueView,
  REQUEST_TYPES,
  type RequestCounts,
  type RequestFilter,
  type ServiceRequest
} from '@oriel/contract/requests/schemas'
import { getSearchTerms } from '@oriel/contract/searchTerms'
import { and, count, eq, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm'
import { z } from 'zod'

import type { Context } from '../../context'
import { createKeyset } from '../../db/pagination'
import { getSingleRow, isAnyId } from '../../db/queries'
import { serviceRequests } from '../../db/schema/requests'
import { searchNewestFirst } from '../../db/searchNewestFirst'
import type { Viewer } from '../../lib/viewer'
import { searchCompanyIds } from '../people/nameSearch'
import { getRequestAccessFilter } from './access'
import { openRequestFilter, selectRequests } from './requestRows'

const REQUEST_NUMBER = /^#?(\d{1,9})$/

function buildFieldFilter({ createdBy, status, desk, type }: RequestFilter): SQL | undefined {
  const deskTypes = REQUEST_TYPES.filter((candidate) => REQUEST_DESKS[candidate] === desk)
  return and(
    createdBy ? eq(serviceRequests.createdBy, createdBy) : undefined,
    status && (status === 'open' ? openRequestFilter : eq(serviceRequests.status, status)),
    desk && inArray(serviceRequests.type, deskTypes),
    type && eq(serviceRequests.type, type)
  )
}

// Companies are resolved first, so that each alternative of the condition can use an index.
async function buildSearchFilter(context: Context, search: string): Promise<SQL | undefined> {
  const companyIds = await searchCompanyIds(context, search)
  const digits = REQUEST_NUMBER.exec(search)?.[1]
  const prefixTerms = getSearchTerms(search).map((term) => `${term}:*`)
  return or(
    isAnyId(serviceRequests.companyId, companyIds),
    digits ? eq(serviceRequests.number, Number(digits)) : undefined,
    sql`${serviceRequests.titleTerms} @@ ${prefixTerms.join(' & ')}::tsquery`
  )
}

function buildViewFilters(viewer: Viewer): Record<QueueView, SQL | undefined> {
  return {
    open: openRequestFilter,
    mine: and(openRequestFilter, eq(serviceRequests.assigneeId, viewer.userId)),
    unassigned: and(openRequestFilter, isNull(serviceRequests.assigneeId)),
    closed: isNotNull(serviceRequests.closedAt)
  }
}

export async function listRequests(
  context: Context,
  viewer: Viewer,
  query: PageQuery & RequestFilter
): Promise<Page<ServiceRequest>> {
  const keyset = createKeyset(query, 'desc', [[serviceRequests.number, z.int32()]])
  const searchFilter = query.search ? await buildSearchFilter(context, query.search) : undefined
  const selectPage = (filter?: SQL): Promise<ServiceRequest[]> =>
    selectRequests(context, viewer, {
      ...keyset,
      filter: and(buildFieldFilter(query), filter, keyset.filter)
    })
  const search = { searchFilter, sortColumn: serviceRequests.number, keyset }
  // A tenant's search is already bounded by their access filter.
  const rows =
    searchFilter && viewer.role === 'staff'
      ? await searchNewestFirst(context.database, search, selectPage)
      : await selectPage(searchFilter)
  return keyset.toPage(rows, (row) => [row.number])
}

export async function listQueue(
  context: Context,
  viewer: Viewer,
  query: PageQuery & QueueFilter
): Promise<Page<ServiceRequest>> {
  const isClosedView = query.view === 'closed'
  const sortField = isClosedView ? 'closedAt' : 'dueAt'
  const keyset = createKeyset(query, isClosedView ? 'desc' : 'asc', [
    [serviceRequests[sortField], instantSchema],
    [serviceRequests.number, z.int32()]
  ])
  const filter = and(buildViewFilters(viewer)[query.view], buildFieldFilter(query), keyset.filter)
  const rows = await selectRequests(context, viewer, { ...keyset, filter })
  return keyset.toPage(rows, (row) => [row[sortField], row.number])
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number)
}

export async function countOpenRequests(
  { database }: Context,
  viewer: Viewer,
  filter: Omit<RequestFilter, 'search'>
): Promise<RequestCounts> {
  const viewFilters = buildViewFilters(viewer)
  const rows = await database
    .select({
      open: count(),
      inProgress: countWhere(eq(serviceRequests.status, 'in_progress')),
      mine: countWhere(viewFilters.mine),
      unassigned: countWhere(viewFilters.unassigned)
    })
    .from(serviceRequests)
    .where(and(getRequestAccessFilter(viewer), openRequestFilter, buildFieldFilter(filter)))
  return getSingleRow(rows)
}
