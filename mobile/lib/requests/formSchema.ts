import { personSchema } from '@oriel/contract/people/routes'
import { requestInputSchema } from '@oriel/contract/requests/inputs'
import type { z } from 'zod'

export const tenantSchema = personSchema.omit({ staffDesk: true })

/** `tenant` is the request's owner: the signed-in tenant, or the one that staff choose. */
export const requestFormSchema = requestInputSchema.safeExtend({
  tenant: tenantSchema.nullable().refine(Boolean, 'required')
})

export type RequestFormValues = z.input<typeof requestFormSchema>
export type RequestFormOutput = z.output<typeof requestFormSchema>
