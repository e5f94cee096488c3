import { getSearchTerms } from '@oriel/contract/searchTerms'

export type ExcerptSegment = { text: string; isMatch: boolean }

// Segments alternate between words and separators, so these are 4 and 40 words.
const LEADING_SEGMENT_COUNT = 8
const MAX_SEGMENT_COUNT = 80

/** Splits `body` from shortly before the first word that begins with a term of `search`. */
export function getSearchExcerpt(body: string, search: string): ExcerptSegment[] {
  const searchTerms = getSearchTerms(search)
  const matchesTerm = (term: string): boolean =>
    searchTerms.some((prefix) => term.startsWith(prefix))
  const segments = body
    .replace(/\s+/g, ' ')
    .split(/([^\p{L}\p{M}\p{N}]+)/u)
    .map((text) => ({ text, isMatch: getSearchTerms(text).some(matchesTerm) }))
  const firstMatchIndex = segments.findIndex(({ isMatch }) => isMatch)
  const startIndex = Math.max(0, firstMatchIndex - LEADING_SEGMENT_COUNT)
  const excerpt = segments.slice(startIndex, startIndex + MAX_SEGMENT_COUNT)
  return startIndex > 0 ? [{ text: '… ', isMatch: false }, ...excerpt] : excerpt
}
