import fc from 'fast-check'
import { expect, test } from 'vitest'

import { decimalTextSchema, detectDecimalSeparator, parseDecimal } from './decimals'

test.each([
  ['1.234,56', 123_456],
  ['1,234.56', 123_456],
  ['110,7', 11_070],
  ['0.07', 7],
  ['3000', 300_000],
  ['1.000.000', 100_000_000],
  ['1 234,50 €', 123_450],
  ["€1'234.50", 123_450],
  ['12.5000', 1250]
])('%s is %i hundredths', (text, hundredths) => {
  expect(parseDecimal(text)).toEqual({ hundredths })
})

test.each(['', 'abc', '-5', '1e3', '1,23,4', '1.234.56', '0.125', '1,2.3', '9'.repeat(13)])(
  '"%s" is not a valid number',
  (text) => {
    expect(parseDecimal(text)).toEqual({ error: 'invalid_number' })
  }
)

test('3.000 is ambiguous unless the decimal separator is known', () => {
  expect(parseDecimal('3.000')).toEqual({ error: 'ambiguous_number' })
  expect(parseDecimal('3.000', ',')).toEqual({ hundredths: 300_000 })
  expect(parseDecimal('3.000', '.')).toEqual({ hundredths: 300 })
})

test('only an unambiguous number reveals its decimal separator', () => {
  const separators = ['110,7', '1,234.5', '1.000.000', '3.000', '42'].map(detectDecimalSeparator)
  expect(separators).toEqual([',', '.', ',', undefined, undefined])
})

test("the schema reports the parser's error as its field error code", () => {
  expect(decimalTextSchema.safeParse('3.000').error.issues[0].message).toBe('ambiguous_number')
})

test('every formatted amount parses back to its cents', () => {
  const locales = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'de-CH')
  fc.assert(
    fc.property(fc.nat(), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'EUR' })
      expect(parseDecimal(text)).toEqual({ hundredths: cents })
    })
  )
})
