import { defineRoutes } from '../route'

export const membershipRoutes = defineRoutes({})
