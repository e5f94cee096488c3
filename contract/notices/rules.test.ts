import fc from 'fast-check'
import { expect, test } from 'vitest'

import { addMinutes } from '../time'
import { formatLevelRanges, getNoticePhase } from './rules'
import { NOTICE_KINDS } from './schemas'

const instants = fc.nat(1000).map((minutes) => addMinutes('2027-06-15T07:00:00.000Z', minutes))

function parseLevelRanges(text: string) {
  return text.split(', ').flatMap((range) => {
    const [first, last = first] = range.split('–').map(Number)
    return Array.from({ length: last - first + 1 }, (_, offset) => first + offset)
  })
}

test('no passage of time makes an open notice resolved', () => {
  const openNotices = fc.record({
    kind: fc.constantFrom(...NOTICE_KINDS),
    startsAt: fc.option(instants),
    expectedEndAt: fc.option(instants),
    resolvedAt: fc.constant(null)
  })
  fc.assert(
    fc.property(openNotices, instants, (notice, now) => getNoticePhase(notice, now) !== 'resolved')
  )
})

test('consecutive levels are formatted as a range', () => {
  expect(formatLevelRanges([4, 11, 12, 13, 15, 16])).toBe('4, 11–13, 15–16')
})

test('level ranges name exactly the given levels', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: -3, max: 30 }), { minLength: 1 }), (levels) => {
      levels.sort((a, b) => a - b)
      expect(parseLevelRanges(formatLevelRanges(levels))).toEqual(levels)
    })
  )
})
