import { amenityRoutes } from '@oriel/contract/amenities/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import { listAmenities, updateAmenity } from './amenities'

export const amenityFeature: Feature = {
  routes: bindRoutes(amenityRoutes, {
    listAmenities: ({ context, viewer }) => listAmenities(context, viewer).then(toSinglePage),
    updateAmenity: ({ context, viewer, params, body }) =>
      updateAmenity(context, viewer, params.kind, body)
  })
}
