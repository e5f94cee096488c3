// The worker thread of readWorkbook.ts. It is JavaScript, so that Node loads it without a build.
import { parentPort, workerData } from 'node:worker_threads'

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
// This entry point unpacks with fflate too, which allocates no more than the declared sizes.
import readExcelFile from 'read-excel-file/universal'

const { content, maxRowCount, maxColumnCount, maxUnpackedBytes } = workerData

const SHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)["']e["']/g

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

function countRowsWithValues(sheetXml) {
  return sheetXml.split('</row>').filter((rowXml) => /<(v|is)>/.test(rowXml)).length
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
  const entries = unzipSync(content)
  for (const path of Object.keys(entries).filter((name) => SHEET_PATH.test(name))) {
    const sheetXml = strFromU8(entries[path])
    // Counted before parsing, which takes far longer.
    if (countRowsWithValues(sheetXml) > maxRowCount) return { errorCode: 'import_too_many_rows' }
    // The parser reads a formula error such as #REF! as an empty cell. As text, it is refused.
    entries[path] = strToU8(sheetXml.replace(ERROR_CELL_TYPE, '$1"str"'))
  }
  const sheets = await readExcelFile(zipSync(entries, { level: 0 }))
  if (sheets.some(({ data }) => data[0]?.length > maxColumnCount)) {
    return { errorCode: 'import_too_many_columns' }
  }
  return { sheets: sheets.map(convertSheet) }
}

parentPort.postMessage(
  await readSheets().catch(() => ({ errorCode: 'import_workbook_unreadable' }))
)
