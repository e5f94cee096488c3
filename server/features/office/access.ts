import { eq, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'

import { getViewerCompanyId, type Viewer } from '../../lib/viewer'

/** Staff see every row. A tenant sees the rows whose `companyIdColumn` is their company. */
export function getOfficeAccessFilter(viewer: Viewer, companyIdColumn: PgColumn): SQL | undefined {
  return viewer.role === 'staff' ? undefined : eq(companyIdColumn, getViewerCompanyId(viewer))
}
