import { z } from 'zod'

export const DESKS = ['reception', 'facilities', 'management'] as const
export const deskSchema = z.enum(DESKS)
export type Desk = z.infer<typeof deskSchema>

export const USER_ROLES = ['member', 'admin', 'staff'] as const
export type UserRole = (typeof USER_ROLES)[number]

/** The unit of authorization: a tenant's role, or a staff member's desk. */
export type AccessRole = 'member' | 'admin' | Desk

export const TENANT_ROLES: readonly AccessRole[] = ['member', 'admin']
export const STAFF_ROLES: readonly AccessRole[] = DESKS
export const ALL_ROLES: readonly AccessRole[] = [...TENANT_ROLES, ...STAFF_ROLES]

export function getAccessRole(user: { role: UserRole; staffDesk: Desk | null }): AccessRole {
  if (user.role !== 'staff') return user.role
  if (!user.staffDesk) throw new Error('staffDesk is null for a user with role "staff"')
  return user.staffDesk
}
