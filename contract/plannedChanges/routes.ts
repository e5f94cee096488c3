import { defineRoutes } from '../route'

export const plannedChangeRoutes = defineRoutes({})
