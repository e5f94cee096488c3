import type { Locale } from '@oriel/contract/fields'
import type { AccessRole, Desk, UserRole } from '@oriel/contract/roles'

/** The user on whose behalf an operation runs. Access rules are functions of a viewer. */
export type Viewer = {
  userId: string
  name: string
  role: UserRole
  accessRole: AccessRole
  companyId: string | null
  staffDesk: Desk | null
  locale: Locale
}

export type SessionViewer = Viewer & { sessionId: string }

/** For routes that only tenants can call. */
export function getViewerCompanyId(viewer: Viewer): string {
  if (!viewer.companyId) throw new Error(`viewer.companyId is null for role "${viewer.role}"`)
  return viewer.companyId
}

/** For routes that only staff can call. */
export function getViewerDesk(viewer: Viewer): Desk {
  if (!viewer.staffDesk) throw new Error(`viewer.staffDesk is null for role "${viewer.role}"`)
  return viewer.staffDesk
}
