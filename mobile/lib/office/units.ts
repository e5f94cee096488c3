import { formatUnitNumbers, isOverdue } from '@oriel/contract/office/rules'
import type { Unit, UnitReference } from '@oriel/contract/office/schemas'
import type { TFunction } from 'i18next'

/** Units with the same status, note and passed expected end, which staff end or extend together. */
export type OverdueWork = Pick<Unit, 'status' | 'statusNote'> & {
  key: string
  expectedEndAt: string
  units: Unit[]
}

/** `Unit 12A` or `Units 5B, 15A` */
export function getUnitsLabel(t: TFunction, units: UnitReference[]): string {
  return t('office.unitList', { count: units.length, numbers: formatUnitNumbers(units) })
}

/** Returns the levels that have units, lowest first. */
export function getLevels(units: Unit[]): number[] {
  return [...new Set(units.map(({ level }) => level))].sort((a, b) => a - b)
}

export function getStatusVersions(units: Unit[]): Record<string, number> {
  return Object.fromEntries(units.map(({ id, statusVersion }) => [id, statusVersion]))
}

/** The longest overdue work comes first. */
export function groupOverdueUnits(units: Unit[], now: string): OverdueWork[] {
  const worksByKey = new Map<string, OverdueWork>()
  for (const unit of units) {
    const { status, statusNote, statusExpectedEndAt: expectedEndAt } = unit
    if (expectedEndAt === null || !isOverdue(expectedEndAt, now)) continue
    const key = JSON.stringify([expectedEndAt, status, statusNote])
    const work = worksByKey.get(key) ?? { key, status, statusNote, expectedEndAt, units: [] }
    work.units.push(unit)
    worksByKey.set(key, work)
  }
  return [...worksByKey.values()].sort((a, b) => a.expectedEndAt.localeCompare(b.expectedEndAt))
}
