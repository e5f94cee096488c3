import { idParamsSchema } from '../fields'
import { pageQuerySchema, pageSchema } from '../pagination'
import { ALL_ROLES, STAFF_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  deactivationInputSchema,
  holdingsSchema,
  newUserSchema,
  USER_CREATOR_ROLES,
  USER_EDITOR_ROLES,
  userChangesSchema,
  userDetailSchema,
  userFilterSchema,
  userSchema
} from './schemas'

export const teamRoutes = defineRoutes({
  listUsers: {
    method: 'GET',
    path: '/users',
    summary: "List users by name: the company's for an admin, everyone for staff",
    access: ['admin', ...STAFF_ROLES],
    query: pageQuerySchema.extend(userFilterSchema.shape),
    response: pageSchema(userSchema)
  },
  getUser: {
    method: 'GET',
    path: '/users/:id',
    summary: 'Read one user, with their access exceptions',
    access: ['admin', ...STAFF_ROLES],
    params: idParamsSchema,
    response: userDetailSchema
  },
  createUser: {
    method: 'POST',
    path: '/users',
    summary: 'Add a tenant or a staff member, and send a welcome mail',
    access: USER_CREATOR_ROLES,
    body: newUserSchema,
    response: userDetailSchema
  },
  updateUser: {
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a user's name, e-mail address, role or desk",
    access: USER_EDITOR_ROLES,
    params: idParamsSchema,
    body: userChangesSchema,
    response: userDetailSchema
  },
  resendWelcomeMail: {
    method: 'POST',
    path: '/users/:id/welcome-mail',
    summary: 'Send the welcome mail again',
    access: USER_CREATOR_ROLES,
    params: idParamsSchema
  },
  getHoldings: {
    method: 'GET',
    path: '/users/:id/holdings',
    summary: "Count a user's open bookings, visits, requests and memberships",
    access: USER_EDITOR_ROLES,
    params: idParamsSchema,
    response: holdingsSchema
  },
  deactivateUser: {
    method: 'POST',
    path: '/users/:id/deactivate',
    summary: "End a leaver's access, and transfer or cancel their open items",
    access: USER_EDITOR_ROLES,
    params: idParamsSchema,
    body: deactivationInputSchema
  },
  eraseUser: {
    method: 'POST',
    path: '/users/:id/erase',
    summary: "Erase a former user's personal details",
    access: ['management'],
    params: idParamsSchema
  },
  downloadOwnData: {
    method: 'GET',
    path: '/me/data',
    summary: "Download the signed-in user's own data as JSON",
    access: ALL_ROLES,
    response: 'file'
  }
})
