import type { FieldErrors } from '../validation'
import type { UnitStatusInput } from './schemas'

export function validateUnitStatusInput(input: UnitStatusInput, startsAt: string): FieldErrors {
  const endsBeforeStart = input.expectedEndAt !== null && input.expectedEndAt <= startsAt
  return endsBeforeStart ? { expectedEndAt: 'end_before_start' } : {}
}
