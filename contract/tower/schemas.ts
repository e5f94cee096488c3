import { z } from 'zod'

import { weeklyHoursSchema } from '../openingHours'
import { deskSchema } from '../roles'

export const towerSchema = z.object({
  name: z.string(),
  address: z.string(),
  timeZone: z.string(),
  floorCount: z.int(),
  emergencyPhone: z.string(),
  deskHours: z.record(deskSchema, weeklyHoursSchema)
})
export type Tower = z.infer<typeof towerSchema>
