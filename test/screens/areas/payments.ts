import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import type { ScreenScenario } from '../scenario'

export const paymentScenarios: ScreenScenario[] = [
  {
    name: 'payment-receipt',
    login: 'admin',
    async path(client) {
      const [{ id }] = await client.listItems(invoiceRoutes.listInvoices, {
        query: { view: 'paid' }
      })
      const { payments } = await client.call(invoiceRoutes.getInvoice, { params: { id } })
      return `/payments/${payments[0].id}`
    },
    text: 'Payment received'
  },
  { name: 'payment-refunds', login: 'management', path: '/billing/refunds', text: 'Lumen Labs' }
]
