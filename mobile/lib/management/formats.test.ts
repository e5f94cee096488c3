import { expect, test } from 'vitest'

import { formatIban, formatTimeZone } from './formats'

test('an IBAN is shown in groups of four', () => {
  expect(formatIban('DE89370400440532013000')).toBe('DE89 3704 0044 0532 0130 00')
})

test('a time zone is shown with its city first', () => {
  expect(formatTimeZone('America/New_York')).toBe('New York, America')
})
