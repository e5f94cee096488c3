import { once } from 'node:events'
import { Worker } from 'node:worker_threads'

import { ApiError } from '@oriel/contract/errors'
import {
  IMPORT_MAX_COLUMNS,
  IMPORT_MAX_UNPACKED_BYTES,
  importErrors
} from '@oriel/contract/imports/schemas'

import { resolveServerPath } from '../../../lib/paths'
import type { Sheet } from './cells'

type WorkerResult = { sheets: Sheet[] } | { errorCode: keyof typeof importErrors }

const WORKER_PATH = resolveServerPath('features/imports/reading/workbookWorker.mjs')
const WORKER_TIMEOUT_MS = 90_000
const WORKER_HEAP_MB = 768

function isResourceLimitError(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined
  return code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR'
}

/**
 * Returns the first `maxRowCount` non-empty rows of each sheet. The parser is synchronous, so it
 * runs in a worker thread.
 */
export async function readWorkbook(content: Buffer, maxRowCount: number): Promise<Sheet[]> {
  const worker = new Worker(WORKER_PATH, {
    workerData: {
      content,
      maxRowCount,
      maxColumnCount: IMPORT_MAX_COLUMNS,
      maxUnpackedBytes: IMPORT_MAX_UNPACKED_BYTES
    },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB }
  })
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS)
    const [result] = (await once(worker, 'message', { signal })) as [WorkerResult]
    if ('errorCode' in result) throw new ApiError(importErrors[result.errorCode])
    return result.sheets
  } catch (error) {
    throw isResourceLimitError(error) ? new ApiError(importErrors.import_workbook_too_large) : error
  } finally {
    await worker.terminate()
  }
}
