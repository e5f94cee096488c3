import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import type { Feature } from '../../context'
import { bindRoutes } from '../../lib/http/handlers'

export const invoiceFeature: Feature = { routes: bindRoutes(invoiceRoutes, {}) }
