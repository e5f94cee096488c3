import { defineRoutes } from '../route'

export const amenityRoutes = defineRoutes({})
