import { z } from 'zod'

export const plannedChangeEvents = {
  /** A change was scheduled, cancelled or started. */
  'plannedChange.updated': z.object({ plannedChangeId: z.string() })
}
