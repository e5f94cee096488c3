import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addDays } from '../time'
import {
  getLastActiveDate,
  getLastDayOfMonth,
  getMembershipState,
  getNextMonthStart,
  getPaymentDue,
  getRestOfMonth,
  listTransitionDates
} from './rules'

const START_DATE = '2028-01-15'
const dateArbitrary = fc.integer({ min: 0, max: 150 }).map((days) => addDays(START_DATE, days))

/** A card membership with one term per month, paused as in `pauses`. */
function createTimeline({ pauses = [], paidThrough = '2028-01-31', endDate = null }) {
  const terms = [{ startDate: START_DATE, monthlyCents: 4900, isPaused: false }]
  for (const isPaused of pauses) {
    terms.push({ ...terms[0], startDate: getNextMonthStart(terms.at(-1).startDate), isPaused })
  }
  return { billing: 'card', startDate: START_DATE, closedAt: null, endDate, paidThrough, terms }
}

const timelineArbitrary = fc
  .record({
    pauses: fc.array(fc.boolean(), { maxLength: 4 }),
    paidThrough: dateArbitrary.map(getLastDayOfMonth),
    endDate: fc.option(dateArbitrary.map(getLastDayOfMonth))
  })
  .map(createTimeline)

test('the rest of a month is priced by the day, rounded half up', () => {
  expect(getRestOfMonth('2027-06-01', 4900).amountCents).toBe(4900)
  expect(getRestOfMonth('2027-06-16', 101).amountCents).toBe(51)
  expect(getRestOfMonth('2028-02-29', 2900)).toEqual({
    periodStart: '2028-02-29',
    periodEnd: '2028-02-29',
    amountCents: 100
  })
})

test('the state changes only on a listed transition date', () => {
  fc.assert(
    fc.property(timelineArbitrary, dateArbitrary, (timeline, today) => {
      const [nextTransition = addDays(today, 400)] = listTransitionDates(timeline, today)
      expect(getMembershipState(timeline, addDays(nextTransition, -1))).toEqual(
        getMembershipState(timeline, today)
      )
    })
  )
})

test('an active membership is active on its last active date, and not a day later', () => {
  fc.assert(
    fc.property(timelineArbitrary, (timeline) => {
      const lastDate = getLastActiveDate(timeline, START_DATE)
      expect(getMembershipState(timeline, lastDate).status).toBe('active')
      expect(getMembershipState(timeline, addDays(lastDate, 1)).status).not.toBe('active')
    })
  )
})

test('a payment that is due covers today and no day that is already paid', () => {
  fc.assert(
    fc.property(timelineArbitrary, dateArbitrary, (timeline, today) => {
      const due = getPaymentDue(timeline, today)
      fc.pre(due !== null)
      expect(due.periodStart > timeline.paidThrough && due.periodStart <= today).toBe(true)
      expect(due.periodEnd).toBe(getLastDayOfMonth(today))
    })
  )
})

test('a requested pause does not count as a late payment', () => {
  const timeline = createTimeline({ pauses: [true, false] })
  expect(getPaymentDue(timeline, '2028-02-20')).toBeNull()
  expect(getMembershipState(timeline, '2028-03-07').status).toBe('active')
  expect(getMembershipState(timeline, '2028-03-08').pauseReason).toBe('unpaid')
})

test('a new month gives a lapsed membership no second grace period', () => {
  expect(getMembershipState(createTimeline({}), '2028-03-01').pauseReason).toBe('unpaid')
})
