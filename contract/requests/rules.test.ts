import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addMinutes } from '../time'
import { getFieldErrorCode, getFieldErrors } from '../validation'
import { requestInputSchema } from './inputs'
import { getMinutesLate, getRemainingStatuses, validatePreferredTime } from './rules'
import { REQUEST_STATUSES } from './schemas'

const NOW = '2027-06-15T07:00:00.000Z'
const TRANSPORT = {
  type: 'transport',
  title: 'Airport transfer',
  preferredAt: NOW,
  passengers: 3,
  destination: 'Airport'
}

function getInputErrors(input) {
  const { error } = requestInputSchema.safeParse(input, { error: getFieldErrorCode })
  return error ? getFieldErrors(error) : {}
}

test('passengers is valid exactly from 1 to 8', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2, max: 12 }), (passengers) => {
      const hasError = 'passengers' in getInputErrors({ ...TRANSPORT, passengers })
      expect(hasError).toBe(passengers < 1 || passengers > 8)
    })
  )
})

test('preferredAt is valid exactly from 15 minutes ahead', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5, max: 30 }), (leadMinutes) => {
      const errors = validatePreferredTime(addMinutes(NOW, leadMinutes), NOW)
      expect('preferredAt' in errors).toBe(leadMinutes < 15)
    }),
    { examples: [[14], [15]] }
  )
})

test.each([
  [{ title: 'x'.repeat(80), details: 'x'.repeat(1000) }, {}],
  [{ title: 'x'.repeat(81) }, { title: 'too_long:80' }],
  [{ title: '  ' }, { title: 'required' }],
  [{ details: 'x'.repeat(1001) }, { details: 'too_long:1000' }],
  [{ isUrgent: true }, { isUrgent: 'invalid' }]
])('field limits, case %#', (fields, expectedErrors) => {
  expect(getInputErrors({ ...TRANSPORT, ...fields })).toEqual(expectedErrors)
})

test.each([
  ['transport', 'destination'],
  ['parking', 'bay']
])('an empty %s request reports all its required fields at once', (type, locationField) => {
  expect(getInputErrors({ type, title: '' })).toEqual({
    title: 'required',
    preferredAt: 'required',
    passengers: 'required',
    [locationField]: 'required'
  })
})

test('the remaining statuses of an open request end in done', () => {
  expect(REQUEST_STATUSES.map(getRemainingStatuses)).toEqual([
    ['accepted', 'in_progress', 'done'],
    ['in_progress', 'done'],
    ['done'],
    [],
    [],
    []
  ])
})

test.each([
  ['a past preferred time', { preferredAt: addMinutes(NOW, -25) }, 25],
  ['a future preferred time', { preferredAt: addMinutes(NOW, 5) }, 0],
  ['no preferred time', {}, 30],
  ['no preferred time and the urgent flag', { isUrgent: true }, 75],
  ['work in progress', { status: 'in_progress' }, 0]
])('minutes late of a 90-minute-old request with %s', (_name, fields, expectedMinutes) => {
  const request = {
    status: 'accepted',
    preferredAt: null,
    createdAt: addMinutes(NOW, -90),
    isUrgent: false
  }
  expect(getMinutesLate({ ...request, ...fields }, NOW)).toBe(expectedMinutes)
})
