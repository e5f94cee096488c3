import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import { createButtonPress, type ScreenScenario } from '../scenario'

function createInvoicePath(query, { status = undefined, suffix = '' } = {}) {
  return async (client) => {
    const invoices = await client.listItems(invoiceRoutes.listInvoices, { query })
    const { id } = invoices.find((invoice) => !status || invoice.status === status)
    return `/invoices/${id}${suffix}`
  }
}

const overdueInvoice = {
  login: 'management',
  path: createInvoicePath({ view: 'overdue', search: 'Hartwig' }),
  text: 'Record a transfer'
}

const haldenCharges = {
  login: 'management',
  async path(client) {
    const accounts = await client.listItems(invoiceRoutes.listBillingAccounts)
    return `/billing/charges/${accounts.find(({ name }) => name === 'Halden Partners').id}`
  },
  text: 'Parking bay B2-14'
}

export const invoiceScenarios: ScreenScenario[] = [
  { name: 'invoices', login: 'admin', path: '/invoices', text: 'Unpaid' },
  {
    name: 'invoice',
    login: 'admin',
    path: createInvoicePath({ view: 'open' }),
    text: 'Parking bay B2-14'
  },
  {
    name: 'invoice-credit-note',
    login: 'otherAdmin',
    path: createInvoicePath({}, { status: 'credited', suffix: '/document?kind=credit_note' }),
    text: 'CN-2'
  },
  { name: 'invoice-overdue', ...overdueInvoice },
  {
    name: 'invoice-transfer-sheet',
    ...overdueInvoice,
    interact: createButtonPress('invoices.transfer.title')
  },
  {
    name: 'invoice-credit-sheet',
    ...overdueInvoice,
    interact: createButtonPress('invoices.credit.open')
  },
  { name: 'billing', login: 'management', path: '/billing', text: 'Veridian Energy' },
  { name: 'billing-run', login: 'management', path: '/billing/run', text: 'Aster Capital' },
  {
    name: 'billing-accounts',
    login: 'management',
    path: '/billing/charges',
    text: 'Aster Capital'
  },
  { name: 'billing-charges', ...haldenCharges },
  {
    name: 'billing-charge-sheet',
    ...haldenCharges,
    interact: createButtonPress('invoices.charges.add')
  },
  {
    name: 'billing-external',
    login: 'management',
    path: '/billing/external',
    text: 'Invoice number'
  }
]
