import { z } from 'zod'

export const managementEvents = {
  /** A company, its access rules, or the set of units changed. */
  'directory.updated': z.object({})
}
