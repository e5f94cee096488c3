import { photoRoutes } from '@oriel/contract/photos/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { deleteUnattachedPhotosJob, storePhoto } from './photos'

export const photoFeature: Feature = {
  routes: bindRoutes(photoRoutes, {
    uploadPhoto: ({ context, viewer, params, body }) => storePhoto(context, viewer, params.id, body)
  }),
  jobs: [deleteUnattachedPhotosJob]
}
