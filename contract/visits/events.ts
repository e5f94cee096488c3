import { z } from 'zod'

export const visitEvents = {
  /** A visit that the recipient can see was created, changed or erased. */
  'visits.updated': z.object({})
}
