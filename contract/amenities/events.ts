import { z } from 'zod'

export const amenityEvents = {
  /** An amenity or a membership plan changed. */
  'amenities.updated': z.object({})
}
