import { z } from 'zod'

import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import { towerSchema } from './schemas'

export const towerRoutes = defineRoutes({
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report whether this process can reach the database',
    access: 'public',
    response: z.object({ status: z.literal('ok') })
  },
  getTower: {
    method: 'GET',
    path: '/tower',
    summary: "Read the tower's name, time zone and desk hours",
    access: ALL_ROLES,
    response: towerSchema
  }
})
