import { expect, test } from 'vitest'

import { groupOverdueUnits } from './units'

const NOW = '2027-06-15T12:00:00.000Z'

function buildUnit(id: string, statusNote: string, endHour: string | null) {
  const statusExpectedEndAt = endHour && `2027-06-15T${endHour}:00:00.000Z`
  return { id, status: 'maintenance', statusNote, statusExpectedEndAt }
}

test('overdue units are grouped by their work, longest overdue first', () => {
  const units = [
    buildUnit('1A', 'Painting', '11'),
    buildUnit('2A', 'Cabling', '09'),
    buildUnit('3A', 'Painting', '11'),
    buildUnit('4A', 'Painting', '13'),
    buildUnit('5A', 'Painting', null)
  ]
  const groups = groupOverdueUnits(units, NOW).map((work) => work.units.map(({ id }) => id))
  expect(groups).toEqual([['2A'], ['1A', '3A']])
})
