import { z } from 'zod'

import { requestStatusSchema } from './schemas'

export const requestEvents = {
  /** A request was created or changed. For a staff-only note it is sent to staff only. */
  'request.updated': z.object({ requestId: z.string(), status: requestStatusSchema })
}
