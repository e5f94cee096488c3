import type { FieldErrors } from '../validation'
import type { Headcount, Unit, UnitReference } from './schemas'

const MAX_LISTED_UNIT_NUMBERS = 4

export function validateExpectedEnd(expectedEndAt: string | null, startsAt: string): FieldErrors {
  const endsBeforeStart = expectedEndAt !== null && expectedEndAt <= startsAt
  return endsBeforeStart ? { expectedEndAt: 'end_before_start' } : {}
}

/** A null `startsAt` means `now`. */
export function validateSchedule(
  { startsAt, expectedEndAt }: { startsAt: string | null; expectedEndAt: string | null },
  now: string
): FieldErrors {
  if (startsAt !== null && startsAt <= now) return { startsAt: 'start_not_in_future' }
  return validateExpectedEnd(expectedEndAt, startsAt ?? now)
}

export function isOverdue(expectedEndAt: string | null, now: string): boolean {
  return expectedEndAt !== null && expectedEndAt <= now
}

/** Counts the users of the companies that lease `units`, each user once. */
export function countRecipients(units: Pick<Unit, 'companyId'>[], headcounts: Headcount[]): number {
  const companyIds = new Set(units.map(({ companyId }) => companyId))
  return headcounts
    .filter(({ companyId }) => companyIds.has(companyId))
    .reduce((total, { userCount }) => total + userCount, 0)
}

/** `5B, 15A`, or `5A, 5B, 6A, 6B +3` for a longer list. */
export function formatUnitNumbers(units: UnitReference[]): string {
  const listed = units.slice(0, MAX_LISTED_UNIT_NUMBERS).map(({ unitNumber }) => unitNumber)
  const omittedCount = units.length - listed.length
  return omittedCount > 0 ? `${listed.join(', ')} +${omittedCount}` : listed.join(', ')
}
