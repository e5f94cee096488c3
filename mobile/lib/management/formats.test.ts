import fc from 'fast-check'
import { expect, test } from 'vitest'

import { formatIban, formatTimeZone, parseHundredths } from './formats'

test('a decimal point and a decimal comma give the exact hundredths', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom('.', ','), (hundredths, separator) => {
      const text = (hundredths / 100).toFixed(2).replace('.', separator)
      expect(parseHundredths(text)).toBe(hundredths)
    })
  )
})

test('text that could be misread is not a number', () => {
  for (const text of ['1.200', '1,200', '1.200,50', '1e3', '-5', '']) {
    expect(parseHundredths(text)).toBeNaN()
  }
})

test('an IBAN is shown in groups of four', () => {
  expect(formatIban('DE89370400440532013000')).toBe('DE89 3704 0044 0532 0130 00')
})

test('a time zone is shown with its city first', () => {
  expect(formatTimeZone('America/New_York')).toBe('New York, America')
})
