import { z } from 'zod'

import { localeSchema, requiredTextSchema } from '../fields'
import { ALL_ROLES } from '../roles'
import { defineRoutes } from '../route'
import {
  codeRequestSchema,
  codeVerificationSchema,
  currentUserSchema,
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
  }
})
