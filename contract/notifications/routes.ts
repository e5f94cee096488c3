import { defineRoutes } from '../route'

export const notificationRoutes = defineRoutes({})
