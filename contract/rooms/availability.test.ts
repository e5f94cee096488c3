import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addMinutes, getLocalTime, toInstant } from '../time'
import { findAlternatives, listRoomSlots } from './availability'
import { validateBookingPeriod, validateRoomFit } from './rules'
import { BOOKING_DURATIONS, hasOverlap } from './slots'

const timeZone = 'Europe/Berlin'
const DATE = '2027-06-15'
const ALL_DAY = { opensAt: '00:00', closesAt: '00:00', weekdays: [1, 2, 3, 4, 5, 6, 7] }
const ROOM = { id: 'a', capacity: 8, hours: ALL_DAY }

function buildPlacement(time, minutes, { date = DATE, roomId = 'a' } = {}) {
  const start = toInstant(date, time, timeZone)
  return { roomId, start, end: addMinutes(start, minutes) }
}

function buildSchedule(date, blocks = [], time = '00:00') {
  return { date, blocks, timeZone, now: toInstant(date, time, timeZone) }
}

const getStartTimes = (periods) => periods.map(({ start }) => getLocalTime(start, timeZone))

test.each([
  ['2027-03-28', 46],
  ['2027-06-15', 48],
  ['2027-10-31', 50]
])('a room open all day on %s has %i distinct slots', (date, expectedCount) => {
  const starts = listRoomSlots(ROOM, buildSchedule(date)).map(({ start }) => start)
  expect([starts.length, new Set(starts).size]).toEqual([expectedCount, expectedCount])
})

test.each(['2027-03-28', '2027-10-31'])('a 09:00 booking on %s is in the 09:00 slot', (date) => {
  const slots = listRoomSlots(ROOM, buildSchedule(date, [buildPlacement('09:00', 30, { date })]))
  expect(getStartTimes(slots.filter(({ block }) => block))).toEqual(['09:00'])
})

test('hours that pass midnight continue on the next day', () => {
  const hours = { opensAt: '22:00', closesAt: '01:00', weekdays: [1] }
  const slots = listRoomSlots({ ...ROOM, hours }, buildSchedule(DATE))
  expect(getStartTimes(slots)).toEqual(['00:00', '00:30'])
})

test('the 60th day is bookable to its end', () => {
  const period = buildPlacement('23:30', 30, { date: '2027-08-14' })
  expect(validateBookingPeriod(period, buildSchedule(DATE).now, timeZone)).toEqual({})
})

test('the half-hour boundary is judged in tower time', () => {
  const period = { start: '2027-06-15T04:15:00.000Z', end: '2027-06-15T05:15:00.000Z' }
  expect(validateBookingPeriod(period, buildSchedule(DATE).now, 'Asia/Kathmandu')).toEqual({})
})

test('the grid offers a duration exactly if the rules accept it and nothing overlaps', () => {
  const slotTime = fc
    .tuple(fc.nat(23), fc.constantFrom('00', '30'))
    .map(([hour, minute]) => `${String(hour).padStart(2, '0')}:${minute}`)
  const input = fc.record({
    date: fc.constantFrom('2027-03-27', '2027-03-28', DATE, '2027-10-30', '2027-10-31'),
    hours: fc.record({
      opensAt: slotTime,
      closesAt: slotTime,
      weekdays: fc.subarray(ALL_DAY.weekdays, { minLength: 4 })
    }),
    blockTimes: fc.array(slotTime, { maxLength: 4 }),
    currentTime: slotTime,
    slotIndex: fc.nat(49)
  })
  fc.assert(
    fc.property(input, ({ date, hours, blockTimes, currentTime, slotIndex }) => {
      const room = { ...ROOM, hours }
      const blocks = blockTimes.map((time) => buildPlacement(time, 45, { date }))
      const schedule = buildSchedule(date, blocks, currentTime)
      const slots = listRoomSlots(room, schedule)
      fc.pre(slots.length > 0)
      const { start, freeMinutes } = slots[slotIndex % slots.length]
      const acceptedDurations = BOOKING_DURATIONS.filter((minutes) => {
        const booking = { start, end: addMinutes(start, minutes), attendees: 1 }
        const errors = {
          ...validateBookingPeriod(booking, schedule.now, timeZone),
          ...validateRoomFit(booking, room, timeZone)
        }
        const isBlocked = blocks.some((block) => hasOverlap(block, booking))
        return Object.keys(errors).length === 0 && !isBlocked
      })
      expect(BOOKING_DURATIONS.filter((minutes) => minutes <= freeMinutes)).toEqual(
        acceptedDurations
      )
    })
  )
})

test('alternative times are the nearest free ones of the same length', () => {
  const schedule = buildSchedule(DATE, [buildPlacement('10:00', 60)], '08:45')
  const request = { ...buildPlacement('10:30', 60), attendees: 4 }
  const { times } = findAlternatives(request, [ROOM], schedule)
  expect(getStartTimes(times)).toEqual(['09:00', '11:00', '11:30'])
})

test('alternative rooms seat the attendees, with the same time and the smallest room first', () => {
  const capacities = { tooSmall: 2, busy: 4, large: 20, medium: 6 }
  const rooms = Object.entries(capacities).map(([id, capacity]) => ({ ...ROOM, id, capacity }))
  const schedule = buildSchedule(DATE, [buildPlacement('10:00', 60, { roomId: 'busy' })])
  const request = { ...buildPlacement('10:30', 60), attendees: 4 }
  const alternatives = findAlternatives(request, rooms, schedule).rooms
  expect(alternatives.map(({ roomId }) => roomId)).toEqual(['medium', 'large', 'busy'])
})
