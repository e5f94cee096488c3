import { z } from 'zod'

export const authEvents = {
  /** The recipient's own profile or role changed. */
  'user.updated': z.object({})
}
