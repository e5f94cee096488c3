import { z } from 'zod'

import { idParamsSchema, localeSchema, requiredTextSchema } from '../fields'
import { pageSchema } from '../pagination'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  codeConfirmationSchema,
  codeRequestSchema,
  codeVerificationSchema,
  currentUserSchema,
  deviceSchema,
  sessionGrantSchema
} from './schemas'

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(512).optional() })

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/code/request',
    summary: 'E-mail a one-time sign-in code',
    access: 'public',
    body: codeRequestSchema,
    response: z.object({ expiresIn: z.int() })
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/code/verify',
    summary: 'Exchange a sign-in code for tokens',
    access: 'public',
    body: codeVerificationSchema,
    response: sessionGrantSchema
  },
  confirmCode: {
    method: 'POST',
    path: '/auth/code/confirm',
    summary: 'Re-authenticate this session with a new sign-in code, so that it can add a passkey',
    access: ALL_ROLES,
    body: codeConfirmationSchema
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange the refresh token (body or cookie) for a new access token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionGrantSchema
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the session of the access token or the refresh token',
    access: 'public',
    body: refreshTokenBodySchema
  },
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in user',
    access: ALL_ROLES,
    response: currentUserSchema
  },
  updateCurrentUser: {
    method: 'PATCH',
    path: '/me',
    summary: "Change the signed-in user's name or language",
    access: ALL_ROLES,
    body: z.object({ name: requiredTextSchema(80), locale: localeSchema }).partial(),
    response: currentUserSchema
  },
  listDevices: {
    method: 'GET',
    path: '/devices',
    summary: "List the signed-in user's sessions",
    access: ALL_ROLES,
    response: pageSchema(deviceSchema)
  },
  signOutDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    summary: "Revoke one of the signed-in user's sessions",
    access: ALL_ROLES,
    params: idParamsSchema
  },
  signOutOtherDevices: {
    method: 'POST',
    path: '/devices/sign-out-others',
    summary: 'Revoke every session of the signed-in user except this one',
    access: ALL_ROLES
  }
})
