import { z } from 'zod'

export const invoiceEvents = {
  /** An invoice was issued, credited or paid towards, or became overdue. */
  'invoice.updated': z.object({ invoiceId: z.string() }),
  /** Charges or drafts changed. Only management gets it. */
  'billing.updated': z.object({})
}
