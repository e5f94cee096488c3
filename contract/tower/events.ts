import { z } from 'zod'

export const towerEvents = {
  'tower.updated': z.object({})
}
