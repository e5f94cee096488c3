import type { en } from '../en'
import auth from './auth.json'
import chat from './chat.json'
import common from './common.json'
import home from './home.json'
import inbox from './inbox.json'
import more from './more.json'
import office from './office.json'
import plannedChanges from './plannedChanges.json'
import notices from './notices.json'
import notifications from './notifications.json'
import passkeys from './passkeys.json'
import requests from './requests.json'
import rooms from './rooms.json'
import visits from './visits.json'
import invoices from './invoices.json'
import payments from './payments.json'
import amenities from './amenities.json'
import memberships from './memberships.json'
import management from './management.json'
import team from './team.json'
import imports from './imports.json'
import dataExports from './dataExports.json'
import reports from './reports.json'
import audit from './audit.json'

export const de: typeof en = {
  auth,
  chat,
  common,
  home,
  inbox,
  more,
  office,
  plannedChanges,
  notices,
  notifications,
  passkeys,
  requests,
  rooms,
  visits,
  invoices,
  payments,
  amenities,
  memberships,
  management,
  team,
  imports,
  dataExports,
  reports,
  audit
}
