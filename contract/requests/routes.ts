import { defineRoutes } from '../route'

export const requestRoutes = defineRoutes({})
