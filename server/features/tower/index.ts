import { ApiError, commonErrors } from '@oriel/contract/errors'
import { towerRoutes } from '@oriel/contract/tower/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'
import { getTower } from './tower'

export const towerFeature: Feature = {
  routes: bindRoutes(towerRoutes, {
    async getHealth({ context }) {
      if (!context.listener.isConnected) throw new ApiError(commonErrors.unavailable)
      return { status: 'ok' }
    },
    getTower: ({ context }) => getTower(context)
  })
}
