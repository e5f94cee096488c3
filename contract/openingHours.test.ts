import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getOpeningPeriod } from './openingHours'
import { getLocalTime } from './time'

const BERLIN = 'Europe/Berlin'
const OFFICE_HOURS = { opensAt: '08:00', closesAt: '18:00', weekdays: [1, 2, 3, 4, 5] }

test('is open at the opening time and closed at the closing time', () => {
  expect(getOpeningPeriod(OFFICE_HOURS, '2027-06-15T06:00:00.000Z', BERLIN).isOpen).toBe(true)
  expect(getOpeningPeriod(OFFICE_HOURS, '2027-06-15T16:00:00.000Z', BERLIN).isOpen).toBe(false)
})

test('a period that starts on Friday continues past midnight into Saturday', () => {
  const hours = { opensAt: '20:00', closesAt: '02:00', weekdays: [5] }
  expect(getOpeningPeriod(hours, '2027-06-18T23:30:00.000Z', BERLIN)).toEqual({
    isOpen: true,
    start: '2027-06-18T18:00:00.000Z',
    end: '2027-06-19T00:00:00.000Z'
  })
})

test('the next opening after a daylight-saving weekend is at 08:00 summer time', () => {
  expect(getOpeningPeriod(OFFICE_HOURS, '2027-03-26T17:00:00.000Z', BERLIN).start).toBe(
    '2027-03-29T06:00:00.000Z'
  )
})

test('isOpen agrees with the wall clock for any hours and instant', () => {
  // 02:00 to 03:00 is skipped or repeated by daylight saving, so no period starts or ends in it.
  const time = fc
    .integer({ min: 3, max: 25 })
    .map((hour) => `${String(hour % 24).padStart(2, '0')}:30`)
  const instant = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true
  })
  fc.assert(
    fc.property(time, time, instant, (opensAt, closesAt, date) => {
      const localTime = getLocalTime(date.toISOString(), BERLIN)
      const expected =
        opensAt < closesAt
          ? opensAt <= localTime && localTime < closesAt
          : opensAt <= localTime || localTime < closesAt
      expect(getOpeningPeriod({ opensAt, closesAt }, date.toISOString(), BERLIN).isOpen).toBe(
        expected
      )
    })
  )
})
