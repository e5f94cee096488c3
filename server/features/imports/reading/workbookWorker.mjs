// The worker thread of readWorkbook.ts. It is JavaScript, so that Node loads it without a build.
import { parentPort, workerData } from 'node:worker_threads'

import { unzipSync } from 'fflate'
// This entry point unpacks with fflate too, which allocates no more than the declared sizes.
import readExcelFile from 'read-excel-file/universal'

const { content, maxRowCount, maxColumnCount, maxUnpackedBytes } = workerData

/** Sums the sizes in the archive's directory, without unpacking an entry. */
function getUnpackedBytes() {
  let totalBytes = 0
  unzipSync(content, {
    filter({ originalSize }) {
      totalBytes += originalSize
      return false
    }
  })
  return totalBytes
}

function convertCell(value) {
  if (value instanceof Date) return { date: value.toJSON()?.slice(0, 10) ?? '' }
  return typeof value === 'number' ? value : String(value ?? '')
}

function convertSheet({ sheet, data }) {
  const rows = data
    .map((values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''))
  return { name: sheet, rows: rows.slice(0, maxRowCount) }
}

async function readSheets() {
  if (getUnpackedBytes() > maxUnpackedBytes) return { errorCode: 'import_workbook_too_large' }
  const sheets = await readExcelFile(content)
  if (sheets.some(({ data }) => data[0]?.length > maxColumnCount)) {
    return { errorCode: 'import_too_many_columns' }
  }
  return { sheets: sheets.map(convertSheet) }
}

parentPort.postMessage(
  await readSheets().catch(() => ({ errorCode: 'import_workbook_unreadable' }))
)
