import { and, eq, type SQL, sql } from 'drizzle-orm'

import { notices, noticeUnits } from '../../db/schema/notices'
import { units } from '../../db/schema/office'
import type { Viewer } from '../../lib/viewer'
import { getOfficeAccessFilter } from '../office/access'
import { isSameTenancy } from '../office/unitRows'

/** A subquery that selects `expression` over the outer notice's units that `viewer` can see. */
export function selectFromVisibleUnits<Value>(viewer: Viewer, expression: SQL<Value>): SQL<Value> {
  const filter = and(
    eq(noticeUnits.noticeId, notices.id),
    getOfficeAccessFilter(viewer, noticeUnits.companyId)
  )
  return sql<Value>`(
    select ${expression} from ${noticeUnits}
    join ${units} on ${isSameTenancy(noticeUnits)}
    where ${filter}
  )`
}

/** Staff see every notice. A tenant sees the tower-wide ones, and those for the company's units. */
export function getNoticeAccessFilter(viewer: Viewer): SQL | undefined {
  if (viewer.role === 'staff') return undefined
  return sql`(${notices.scope} = 'tower' or exists ${selectFromVisibleUnits(viewer, sql`1`)})`
}
