import type { AccessRole, UserRole } from '../roles'
import type { FieldErrors } from '../validation'
import type { Holdings, NewUser, User } from './schemas'

/** The roles that each caller can give to a new user. */
export const ASSIGNABLE_ROLES: Record<AccessRole, readonly UserRole[]> = {
  member: [],
  admin: ['member', 'admin'],
  reception: ['member'],
  facilities: [],
  management: ['member', 'admin', 'staff']
}

/** A tenant has a company and no desk. A staff member has a desk and no company. */
export function validateUserRole({
  role,
  companyId,
  staffDesk
}: Pick<NewUser, 'role' | 'companyId' | 'staffDesk'>): FieldErrors {
  if (role === 'staff') {
    if (companyId) return { role: 'invalid' }
    return staffDesk ? {} : { staffDesk: 'required' }
  }
  if (staffDesk) return { role: 'invalid' }
  return companyId ? {} : { companyId: 'required' }
}

/** An admin can correct a typing error, but cannot take over an account that is in use. */
export function canChangeEmail(editorRole: AccessRole, user: Pick<User, 'emailVerified'>): boolean {
  return editorRole === 'management' || !user.emailVerified
}

/** A membership is personal, so it ends even if the leaver has a successor. */
export function hasTransferableHoldings({ bookings, visits, requests }: Holdings): boolean {
  return bookings + visits + requests > 0
}
