import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import type { managementEvents } from '@oriel/contract/management/events'
import { managementRoutes } from '@oriel/contract/management/routes'
import type { Route } from '@oriel/contract/route'

import type { EventHandlers } from './types'

export const DIRECTORY_QUERY_ROUTES: Route[] = [
  managementRoutes.listCompanies,
  managementRoutes.getCompany,
  managementRoutes.listArchivedUnits,
  managementRoutes.getSetupProgress,
  invoiceRoutes.listBillingAccounts
]

export const managementEventHandlers: EventHandlers<keyof typeof managementEvents> = {
  'directory.updated': (_event, { cache }) => cache.invalidateRoutes(DIRECTORY_QUERY_ROUTES)
}
