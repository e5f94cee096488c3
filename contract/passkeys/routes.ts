import { defineRoutes } from '../route'

export const passkeyRoutes = defineRoutes({})
