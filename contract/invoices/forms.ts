import { z } from 'zod'

import { decimalTextSchema } from '../decimals'
import { dateSchema } from '../fields'
import { chargeInputSchema, vatBasisPointsSchema } from './charges'
import { amountCentsSchema, externalInvoiceInputSchema, transferInputSchema } from './schemas'

// The input schemas, with amounts as typed text. Each one's output is a valid request.

export const amountTextSchema = decimalTextSchema.pipe(amountCentsSchema)

export const chargeFormSchema = chargeInputSchema.extend({
  netCents: amountTextSchema,
  vatBasisPoints: decimalTextSchema.pipe(vatBasisPointsSchema)
})

export const transferFormSchema = transferInputSchema.extend({
  amountCents: amountTextSchema,
  receivedDate: dateSchema
})

export const externalInvoiceFormSchema = externalInvoiceInputSchema.extend({
  amountCents: amountTextSchema,
  coversMonthlyCharges: z.boolean()
})
