import { getSearchTerms } from '@oriel/contract/searchTerms'

/** True if every term of `searchText` occurs in one of `texts`, ignoring case and accents. */
export function matchesSearch(texts: (string | null)[], searchText: string): boolean {
  const searchTerms = getSearchTerms(searchText)
  if (searchTerms.length === 0) return true
  const normalizedText = getSearchTerms(texts.join(' ')).join(' ')
  return searchTerms.every((term) => normalizedText.includes(term))
}

/** Returns a list query with only the items that satisfy `predicate`. */
export function filterQuery<Query extends { data: unknown[] | undefined }>(
  query: Query,
  predicate: (item: NonNullable<Query['data']>[number]) => boolean
): Query {
  return { ...query, data: query.data?.filter(predicate) }
}
