import { peopleRoutes } from '@oriel/contract/people/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { listPeople } from './people'

export const peopleFeature: Feature = {
  routes: bindRoutes(peopleRoutes, {
    listPeople: ({ context, viewer, query }) => listPeople(context, viewer, query)
  })
}
