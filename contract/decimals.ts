import { z } from 'zod'

export const DECIMAL_SEPARATORS = ['.', ','] as const
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number]

export type ParsedDecimal =
  | { hundredths: number; error?: undefined }
  | { hundredths?: undefined; error: 'invalid_number' | 'ambiguous_number' }

const MAX_INTEGER_DIGITS = 12

// Plain digits, or groups of three with one kind of separator; then an optional fraction.
const PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d+|[1-9]\d{0,2}([,'’\s])\d{3}(?:\2\d{3})*)(?:\.(\d+))?$/,
  ',': /^(\d+|[1-9]\d{0,2}([.'’\s])\d{3}(?:\2\d{3})*)(?:,(\d+))?$/
}

function removeCurrency(text: string): string {
  return text.trim().replace(/^(€|EUR)\s?|\s?(€|EUR)$/i, '')
}

function listPossibleSeparators(text: string): DecimalSeparator[] {
  return DECIMAL_SEPARATORS.filter((separator) => PATTERNS[separator].test(text))
}

/** Returns the only decimal separator with which `text` is a number: `,` for `1.234,56`. */
export function detectDecimalSeparator(text: string): DecimalSeparator | undefined {
  const separators = listPossibleSeparators(removeCurrency(text))
  return separators.length === 1 ? separators[0] : undefined
}

/**
 * Parses a non-negative number with at most two decimal places into hundredths, such as cents.
 * Without `decimalSeparator`, `3.000` is ambiguous: it is either 3 or 3000.
 */
export function parseDecimal(text: string, decimalSeparator?: DecimalSeparator): ParsedDecimal {
  const numberText = removeCurrency(text)
  const [separator, alternative] = decimalSeparator
    ? [decimalSeparator]
    : listPossibleSeparators(numberText)
  if (alternative && /[.,]/.test(numberText)) return { error: 'ambiguous_number' }

  const match = separator && PATTERNS[separator].exec(numberText)
  if (!match) return { error: 'invalid_number' }
  const [, integerPart = '', , fractionPart = ''] = match
  const integerDigits = integerPart.replace(/\D/g, '')
  if (integerDigits.length > MAX_INTEGER_DIGITS || /[1-9]/.test(fractionPart.slice(2))) {
    return { error: 'invalid_number' }
  }
  return { hundredths: Number(integerDigits + fractionPart.padEnd(2, '0').slice(0, 2)) }
}

/** A typed number. Its output is in hundredths: cents for euros, basis points for a percentage. */
export const decimalTextSchema = z
  .string()
  .trim()
  .min(1)
  .max(30)
  .transform((text, context) => {
    const parsed = parseDecimal(text)
    if (!parsed.error) return parsed.hundredths
    context.addIssue(parsed.error)
    return z.NEVER
  })
