import { z } from 'zod'

import { idSchema, textSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, deskSchema } from '../roles'
import { defineRoutes } from '../route'

export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  staffDesk: deskSchema.nullable(),
  companyId: z.string().nullable(),
  companyName: z.string().nullable()
})
export type Person = z.infer<typeof personSchema>

export const peopleFilterSchema = z.object({
  search: textSchema(100).optional(),
  group: z.enum(['tenants', 'staff']).optional(),
  desk: deskSchema.optional(),
  companyId: idSchema.optional()
})
export type PeopleFilter = z.infer<typeof peopleFilterSchema>

export const peopleRoutes = defineRoutes({
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: 'Look up active people by name: colleagues for a tenant, everyone for staff',
    access: ALL_ROLES,
    query: pageQuerySchema.extend(peopleFilterSchema.shape),
    response: pageSchema(personSchema)
  }
})
