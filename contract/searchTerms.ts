const MAX_TERM_LENGTH = 40

// Letters that Unicode normalization does not decompose into a base letter and a mark.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ'
}
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')
// Kana and Han text has no spaces, so each character is a term.
const UNSPACED_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff]/g
const TERM = new RegExp(`[\\p{L}\\p{N}]{1,${MAX_TERM_LENGTH}}`, 'gu')

/** Splits `text` into lower-case, accent-free terms of letters and digits. */
export function getSearchTerms(text: string): string[] {
  const normalized = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(UNSPACED_CHARACTER, ' $& ')
  return normalized.match(TERM) ?? []
}
