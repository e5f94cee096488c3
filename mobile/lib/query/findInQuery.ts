import { ApiError, commonErrors } from '@oriel/contract/errors'

type Query<Data> = {
  data: Data | undefined
  dataUpdatedAt: number
  error: Error | null
  refetch: () => Promise<unknown>
}

/** Narrows a list query to one item. If the loaded list lacks it, the error is `not_found`. */
export function findInQuery<Item>(
  { data: items, dataUpdatedAt, error, refetch }: Query<Item[]>,
  predicate: (item: Item) => boolean
): Query<Item> {
  const data = items?.find(predicate)
  const isMissing = items !== undefined && data === undefined
  return {
    data,
    dataUpdatedAt,
    error: isMissing ? new ApiError(commonErrors.not_found) : error,
    refetch
  }
}
