import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addDays, getDaysBetween } from '../time'
import { getFinalLeaseEnd, getLeaseEnd } from './rules'

const dates = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('2000-01-01', days))

test('a lease ends the day before its anniversary', () => {
  expect(getLeaseEnd('2027-04-01', 5)).toBe('2032-03-31')
})

test('a lease from 29 February runs to the end of February', () => {
  expect(getLeaseEnd('2028-02-29', 1)).toBe('2029-02-28')
})

test('a lease of one year has 365 or 366 days', () => {
  fc.assert(
    fc.property(dates, (start) => {
      expect([365, 366]).toContain(getDaysBetween(start, getLeaseEnd(start, 1)) + 1)
    })
  )
})

test('no lease ends after the final lease end', () => {
  fc.assert(
    fc.property(fc.array(fc.record({ leaseEnd: dates })), dates, (units, today) =>
      units.every(({ leaseEnd }) => leaseEnd <= getFinalLeaseEnd(units, today))
    )
  )
})

test('without a lease end, the final lease end is today', () => {
  const today = '2027-06-15'
  expect(getFinalLeaseEnd([], today)).toBe(today)
  expect(getFinalLeaseEnd([{ leaseEnd: null }, { leaseEnd: '2026-12-31' }], today)).toBe(today)
})
