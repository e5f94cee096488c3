import fc from 'fast-check'
import { expect, test } from 'vitest'

import { calculateTotals, formatIban, getMonthRange, getNetCents, prorateCents } from './rules'

const createLine = (netCents, vatBasisPoints, grossCents = null) => ({
  netCents,
  vatBasisPoints,
  grossCents
})

test.each([
  ['2027-06', '2027-06-16', 1001, 501],
  ['2027-02', '2027-02-28', 280_000, 10_000],
  ['2028-02', '2028-02-28', 290_000, 20_000],
  ['2027-03', '2027-03-01', 999_999_999, 999_999_999]
])('in %s from %s, %i cents a month are %i', (month, startDate, monthlyCents, expectedCents) => {
  const range = getMonthRange(month)
  expect(prorateCents(monthlyCents, { ...range, startDate }, range)).toBe(expectedCents)
})

test('VAT is rounded half up, once per rate', () => {
  const lines = [createLine(2, 1900), createLine(50, 700), createLine(2, 1900)]
  expect(calculateTotals(lines)).toEqual({
    netCents: 54,
    vatTotals: [
      { vatBasisPoints: 1900, netCents: 4, vatCents: 1 },
      { vatBasisPoints: 700, netCents: 50, vatCents: 4 }
    ],
    amountCents: 59
  })
})

test('a price that includes VAT raises the total by exactly that price', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(1e5), fc.nat(10_000), (netCents, grossCents, rate) => {
      const rent = createLine(netCents, rate)
      const membership = createLine(getNetCents(grossCents, rate), rate, grossCents)
      const { amountCents } = calculateTotals([rent])
      expect(calculateTotals([rent, membership]).amountCents).toBe(amountCents + grossCents)
    })
  )
})

test('an IBAN is shown in groups of four', () => {
  expect(formatIban('DE89370400440532013000')).toBe('DE89 3704 0044 0532 0130 00')
})
