import { z } from 'zod'

import { unitStatusStateSchema } from './schemas'

export const officeEvents = {
  'unit.status': unitStatusStateSchema.extend({ unitId: z.string() }),
  /** A company's units, verandas, parking or access rules changed. */
  'office.updated': z.object({})
}
