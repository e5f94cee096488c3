import { Temporal } from 'temporal-polyfill'

import { addDays } from '../time'
import type { FieldErrors } from '../validation'
import type { NewParking, NewUnit } from './schemas'

export function validateUnit(
  { level, leaseStart, leaseEnd }: Pick<NewUnit, 'level' | 'leaseStart' | 'leaseEnd'>,
  floorCount: number
): FieldErrors {
  const errors: FieldErrors = {}
  if (level > floorCount) errors.level = `above_top_floor:${floorCount}`
  if (leaseStart && leaseEnd && leaseEnd < leaseStart) errors.leaseEnd = 'lease_ends_before_start'
  return errors
}

export function validateParking(parking: Pick<NewParking, 'kind' | 'bayNumber'>): FieldErrors {
  return parking.kind === 'assigned' && !parking.bayNumber ? { bayNumber: 'required' } : {}
}

/** Returns the last day of a company's last lease. An open-ended lease ends `today`. */
export function getFinalLeaseEnd(units: { leaseEnd: string | null }[], today: string): string {
  const endDates = units.map(({ leaseEnd }) => leaseEnd ?? today).sort()
  return endDates.at(-1) ?? today
}

/** 29 February becomes 28 February in a common year. */
export function addYears(date: string, years: number): string {
  return Temporal.PlainDate.from(date).add({ years }).toString()
}

/** Returns the last day of a lease that starts on `leaseStart` and runs for `years`. */
export function getLeaseEnd(leaseStart: string, years: number): string {
  const anniversary = addYears(leaseStart, years)
  const isLeapDayClamped = anniversary.slice(-2) !== leaseStart.slice(-2)
  return isLeapDayClamped ? anniversary : addDays(anniversary, -1)
}
