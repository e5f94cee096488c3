import { authRoutes } from './auth/routes'
import { chatRoutes, inboxRoutes } from './chat/routes'
import { officeRoutes } from './office/routes'
import { peopleRoutes } from './people/routes'
import { photoRoutes } from './photos/routes'
import type { Route } from './route'
import { towerRoutes } from './tower/routes'
import { plannedChangeRoutes } from './plannedChanges/routes'
import { noticeRoutes } from './notices/routes'
import { notificationRoutes } from './notifications/routes'
import { passkeyRoutes } from './passkeys/routes'
import { requestRoutes } from './requests/routes'
import { roomRoutes } from './rooms/routes'
import { visitRoutes } from './visits/routes'
import { invoiceRoutes } from './invoices/routes'
import { paymentRoutes } from './payments/routes'
import { amenityRoutes } from './amenities/routes'
import { membershipRoutes } from './memberships/routes'
import { managementRoutes } from './management/routes'
import { teamRoutes } from './team/routes'
import { importRoutes } from './imports/routes'
import { exportRoutes } from './exports/routes'
import { reportRoutes } from './reports/routes'
import { auditRoutes } from './audit/routes'

/** Every HTTP route of the API. */
export const routeTable: Route[] = [
  towerRoutes,
  authRoutes,
  peopleRoutes,
  photoRoutes,
  officeRoutes,
  chatRoutes,
  inboxRoutes,
  plannedChangeRoutes,
  noticeRoutes,
  notificationRoutes,
  passkeyRoutes,
  requestRoutes,
  roomRoutes,
  visitRoutes,
  invoiceRoutes,
  paymentRoutes,
  amenityRoutes,
  membershipRoutes,
  managementRoutes,
  teamRoutes,
  importRoutes,
  exportRoutes,
  reportRoutes,
  auditRoutes
].flatMap((routes) => Object.values<Route>(routes))
