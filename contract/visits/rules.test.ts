import fc from 'fast-check'
import { expect, test } from 'vitest'

import { getLocalDate } from '../time'
import { formatPassCode, getPassPayload, parseScannedCode, PASS_CODE_ALPHABET } from './passCodes'
import { getDefaultWindow, getPassState, validateArrivalWindow } from './rules'

const TIME_ZONE = 'Europe/Berlin'
const VISIT = { status: 'expected', date: '2027-06-15', windowStart: '14:00', windowEnd: '15:00' }

const createText = (alphabet, length) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: length, maxLength: length })
const getStateAt = (visit, time) => getPassState(visit, new Date(time).toISOString(), TIME_ZONE)

test.each([
  ['2027-06-14T14:30:00+02:00', 'early'],
  ['2027-06-15T12:59:59+02:00', 'early'],
  ['2027-06-15T13:00:00+02:00', 'valid'],
  ['2027-06-15T15:00:00+02:00', 'valid'],
  ['2027-06-15T15:01:00+02:00', 'late'],
  ['2027-06-15T23:59:59+02:00', 'late'],
  ['2027-06-16T00:00:00+02:00', 'expired']
])('a pass for 14:00–15:00 at %s is %s', (time, expectedState) => {
  expect(getStateAt(VISIT, time)).toBe(expectedState)
})

test('the early hour does not extend into the previous day', () => {
  const visit = { ...VISIT, windowStart: '00:15' }
  expect(getStateAt(visit, '2027-06-14T23:45:00+02:00')).toBe('early')
  expect(getStateAt(visit, '2027-06-15T00:00:00+02:00')).toBe('valid')
})

test('the early hour is 60 elapsed minutes when daylight saving starts', () => {
  const visit = { ...VISIT, date: '2027-03-28', windowStart: '03:15' }
  expect(getStateAt(visit, '2027-03-28T01:14:00+01:00')).toBe('early')
  expect(getStateAt(visit, '2027-03-28T01:15:00+01:00')).toBe('valid')
})

test('the default window is accepted at any instant', () => {
  const dates = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true
  })
  fc.assert(
    fc.property(dates, (date) => {
      const now = date.toISOString()
      expect(
        validateArrivalWindow(getDefaultWindow(now, TIME_ZONE), getLocalDate(now, TIME_ZONE))
      ).toEqual({})
    })
  )
})

test('a QR payload parses back to its id and token', () => {
  const passes = fc.record({ id: fc.uuid(), passToken: createText('0123456789abcdef', 32) })
  fc.assert(
    fc.property(passes, (pass) => {
      expect(parseScannedCode(getPassPayload(pass))).toEqual(pass)
    })
  )
})

test('a pass code parses in any case and spacing', () => {
  const typedCodes = fc.mixedCase(createText(PASS_CODE_ALPHABET, 8))
  fc.assert(
    fc.property(typedCodes, fc.constantFrom('', ' ', '-'), (code, separator) => {
      const text = [...formatPassCode(code)].join(separator)
      expect(parseScannedCode(text)).toEqual({ passCode: code.toUpperCase() })
    })
  )
})
