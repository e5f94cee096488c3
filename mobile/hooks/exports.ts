import { exportRoutes } from '@oriel/contract/exports/routes'
import {
  type ExportKind,
  type ExportRange,
  getExportFileName
} from '@oriel/contract/exports/schemas'

import { useFileExport } from './api'
import { useFormatter } from './tower'

type RecordExport = { startExport: () => void; isPending: boolean }

export function useRecordExport(kind: ExportKind, range: ExportRange): RecordExport {
  const { today } = useFormatter()
  const { mutate, isPending } = useFileExport(exportRoutes.exportRecords)

  function startExport(): void {
    if (isPending) return
    const input = { params: { kind }, query: range }
    mutate({ input, name: getExportFileName(kind, today), mimeType: 'text/csv' })
  }

  return { startExport, isPending }
}
