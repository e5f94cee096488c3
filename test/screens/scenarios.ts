import { chatScenarios } from './areas/chat'
import { coreScenarios } from './areas/core'
import { officeScenarios } from './areas/office'
import { plannedChangeScenarios } from './areas/plannedChanges'
import { noticeScenarios } from './areas/notices'
import { notificationScenarios } from './areas/notifications'
import { passkeyScenarios } from './areas/passkeys'
import { requestScenarios } from './areas/requests'
import { roomScenarios } from './areas/rooms'
import { visitScenarios } from './areas/visits'
import { invoiceScenarios } from './areas/invoices'
import { paymentScenarios } from './areas/payments'
import { amenityScenarios } from './areas/amenities'
import { membershipScenarios } from './areas/memberships'
import { managementScenarios } from './areas/management'
import { teamScenarios } from './areas/team'
import { importScenarios } from './areas/imports'
import { exportScenarios } from './areas/exports'
import { reportScenarios } from './areas/reports'
import { auditScenarios } from './areas/audit'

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
]
