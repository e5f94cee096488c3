import { amenityScenarios } from './areas/amenities'
import { auditScenarios } from './areas/audit'
import { chatScenarios } from './areas/chat'
import { coreScenarios } from './areas/core'
import { exportScenarios } from './areas/exports'
import { importScenarios } from './areas/imports'
import { invoiceScenarios } from './areas/invoices'
import { managementScenarios } from './areas/management'
import { membershipScenarios } from './areas/memberships'
import { noticeScenarios } from './areas/notices'
import { notificationScenarios } from './areas/notifications'
import { officeScenarios } from './areas/office'
import { passkeyScenarios } from './areas/passkeys'
import { paymentScenarios } from './areas/payments'
import { plannedChangeScenarios } from './areas/plannedChanges'
import { reportScenarios } from './areas/reports'
import { requestScenarios } from './areas/requests'
import { roomScenarios } from './areas/rooms'
import { teamScenarios } from './areas/team'
import { visitScenarios } from './areas/visits'

/** Sorted by login, so that consecutive scenarios can share a running app. */
export const scenarios = [
  ...coreScenarios,
  ...officeScenarios,
  ...chatScenarios,
  ...plannedChangeScenarios,
  ...noticeScenarios,
  ...notificationScenarios,
  ...passkeyScenarios,
  ...requestScenarios,
  ...roomScenarios,
  ...visitScenarios,
  ...invoiceScenarios,
  ...paymentScenarios,
  ...amenityScenarios,
  ...membershipScenarios,
  ...managementScenarios,
  ...teamScenarios,
  ...importScenarios,
  ...exportScenarios,
  ...reportScenarios,
  ...auditScenarios
].sort((first, second) => (first.login ?? '').localeCompare(second.login ?? ''))
