import { z } from 'zod'

export const teamEvents = {
  /** A user was added, changed, deactivated or erased. */
  'team.updated': z.object({})
}
