import { expect, test } from 'vitest'

import { countRecipients, formatUnitNumbers } from './rules'

test('a company with several selected units is counted once', () => {
  const units = [{ companyId: 'a' }, { companyId: 'a' }, { companyId: 'b' }, { companyId: null }]
  const headcounts = [
    { companyId: 'a', userCount: 30 },
    { companyId: 'b', userCount: 8 },
    { companyId: 'c', userCount: 100 }
  ]
  expect(countRecipients(units, headcounts)).toBe(38)
})

test('a long list of unit numbers ends in the count of the omitted ones', () => {
  const units = ['1A', '1B', '2A', '2B', '3A', '3B'].map((id) => ({ id, unitNumber: id }))
  expect(formatUnitNumbers(units.slice(0, 4))).toBe('1A, 1B, 2A, 2B')
  expect(formatUnitNumbers(units)).toBe('1A, 1B, 2A, 2B +2')
})
