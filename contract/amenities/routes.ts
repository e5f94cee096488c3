import { z } from 'zod'

import { pageSchema } from '../pagination'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import { amenityInputSchema, amenityKindSchema, amenitySchema } from './schemas'

export const amenityRoutes = defineRoutes({
  listAmenities: {
    method: 'GET',
    path: '/amenities',
    summary: 'List the offered amenities, or every amenity for management',
    access: ALL_ROLES,
    response: pageSchema(amenitySchema)
  },
  updateAmenity: {
    method: 'PUT',
    path: '/amenities/:kind',
    summary: "Set an amenity's level, description and hours, and whether it is offered",
    access: ['management'],
    params: z.object({ kind: amenityKindSchema }),
    body: amenityInputSchema,
    response: amenitySchema
  }
})
