import { setImmediate as yieldToEventLoop } from 'node:timers/promises'

const BATCH_SIZE = 1000

export function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE)
  )
}

/** Like `items.map`, but lets the process serve other requests between batches. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = []
  for (const batch of splitIntoBatches(items)) {
    for (const item of batch) results.push(mapItem(item))
    await yieldToEventLoop()
  }
  return results
}
