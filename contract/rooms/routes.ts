import { defineRoutes } from '../route'

export const roomRoutes = defineRoutes({})
