import { defineRoutes } from '../route'

export const managementRoutes = defineRoutes({})
