import {
  type ExportKind,
  type ExportRange,
  getExportFileName
} from '@oriel/contract/exports/schemas'
import { getLocalDate } from '@oriel/contract/time'

import type { Context } from '../../context'
import { streamCsvFile } from '../../lib/csv'
import type { FileResponse } from '../../lib/http/handlers'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { getTower } from '../tower/tower'
import { createBookingTable, createRequestTable, createVisitTable } from './activityTables'
import { createPeopleTable, createStaffTable, createUnitTable } from './directoryTables'
import type { ExportScope, ExportTable } from './exportTable'

const TABLE_FACTORIES: Record<ExportKind, (context: Context, scope: ExportScope) => ExportTable> = {
  people: createPeopleTable,
  staff: createStaffTable,
  units: createUnitTable,
  requests: createRequestTable,
  bookings: createBookingTable,
  visits: createVisitTable
}

export async function exportRecords(
  context: Context,
  viewer: Viewer,
  kind: ExportKind,
  range: ExportRange
): Promise<FileResponse> {
  const { timeZone } = await getTower(context)
  const today = getLocalDate(context.clock.now(), timeZone)
  const fileName = getExportFileName(kind, today)
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'export',
    action: 'created',
    label: fileName,
    changes: getAuditChanges<Record<string, string | null>>(
      { startDate: null, endDate: null },
      { startDate: range.from, endDate: range.to }
    )
  })
  const { header, batches } = TABLE_FACTORIES[kind](context, { ...range, viewer, timeZone, today })
  return streamCsvFile(fileName, header, batches)
}
