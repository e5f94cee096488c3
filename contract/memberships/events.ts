import { z } from 'zod'

export const membershipEvents = {
  /** A membership or one of its card charges changed. */
  'membership.updated': z.object({ membershipId: z.string() })
}
