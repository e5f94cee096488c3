import type { Feature } from '../context'
import { authFeature } from './auth'
import { chatFeature } from './chat'
import { inboxFeature } from './inbox'
import { officeFeature } from './office'
import { peopleFeature } from './people'
import { photoFeature } from './photos'
import { towerFeature } from './tower'
import { plannedChangeFeature } from './plannedChanges'
import { noticeFeature } from './notices'
import { notificationFeature } from './notifications'
import { passkeyFeature } from './passkeys'
import { requestFeature } from './requests'
import { roomFeature } from './rooms'
import { visitFeature } from './visits'
import { invoiceFeature } from './invoices'
import { paymentFeature } from './payments'
import { amenityFeature } from './amenities'
import { membershipFeature } from './memberships'
import { managementFeature } from './management'
import { teamFeature } from './team'
import { importFeature } from './imports'
import { exportFeature } from './exports'
import { reportFeature } from './reports'
import { auditFeature } from './audit'

export const features: Feature[] = [
  towerFeature,
  authFeature,
  peopleFeature,
  photoFeature,
  officeFeature,
  chatFeature,
  inboxFeature,
  plannedChangeFeature,
  noticeFeature,
  notificationFeature,
  passkeyFeature,
  requestFeature,
  roomFeature,
  visitFeature,
  invoiceFeature,
  paymentFeature,
  amenityFeature,
  membershipFeature,
  managementFeature,
  teamFeature,
  importFeature,
  exportFeature,
  reportFeature,
  auditFeature
]
