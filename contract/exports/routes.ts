import { defineRoutes } from '../route'

export const exportRoutes = defineRoutes({})
