import { Readable } from 'node:stream'

import type { FileResponse } from './http/handlers'

const ARRAY_START = '['
const ARRAY_END = '\n  ]'

/** Returns `value` as JSON that is indented by one level. */
function formatValue(value: unknown): string {
  return JSON.stringify([value], null, 2).slice('[\n  '.length, -'\n]'.length)
}

function isBatchIterable(value: unknown): value is AsyncIterable<unknown[]> {
  return typeof value === 'object' && value !== null && Symbol.asyncIterator in value
}

async function* generateArray(batches: AsyncIterable<unknown[]>): AsyncGenerator<string> {
  yield ARRAY_START
  let separator = ''
  for await (const items of batches) {
    if (items.length === 0) continue
    yield separator + formatValue(items).slice(ARRAY_START.length, -ARRAY_END.length)
    separator = ','
  }
  yield ARRAY_END
}

async function* generateObject(properties: Record<string, unknown>): AsyncGenerator<string> {
  yield '{'
  let separator = ''
  for (const [name, value] of Object.entries(properties)) {
    yield `${separator}\n  ${JSON.stringify(name)}: `
    if (isBatchIterable(value)) yield* generateArray(value)
    else yield formatValue(value)
    separator = ','
  }
  yield '\n}'
}

/**
 * Writes `properties` as an indented JSON object. A value that is an async iterable of batches
 * becomes one array, and is read only as fast as the client downloads.
 */
export function streamJsonFile(
  fileName: string,
  properties: Record<string, unknown>
): FileResponse {
  const content = Readable.from(generateObject(properties), { objectMode: false })
  return { fileName, contentType: 'application/json', content }
}
