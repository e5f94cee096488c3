import { z } from 'zod'

import { PAYMENT_STATUSES } from './schemas'

export const paymentEvents = {
  'payment.updated': z.object({ paymentId: z.string(), status: z.enum(PAYMENT_STATUSES) })
}
