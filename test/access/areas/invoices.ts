import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import {
  buildExternalInvoiceInput,
  createCharge,
  createDraft,
  issueInvoice,
  recordTransfer,
  TEST_MONTH
} from '../../fixtures/invoices'
import { getCompanyId } from '../../fixtures/management'
import type { AccessExpectations } from '../expectations'

const MANAGEMENT = ['management']
const INVOICE_READERS = ['admin', 'management']
const READER_ROLES = [...INVOICE_READERS, 'otherAdmin']

async function createInvoiceInput(server) {
  return { params: { id: (await issueInvoice(server)).id } }
}

async function createChargeInput(server) {
  const { id, ...body } = await createCharge(server)
  return { params: { id }, body }
}

const createCompanyQuery = async (server) => ({ query: { companyId: await getCompanyId(server) } })

const MANAGEMENT_INPUTS = {
  recordTransfer: createInvoiceInput,
  async reverseTransfer(server) {
    const { id, payments } = await recordTransfer(server, await issueInvoice(server))
    return { params: { id, paymentId: payments[0].id } }
  },
  creditInvoice: async (server) => ({
    ...(await createInvoiceInput(server)),
    body: { reason: 'Duplicate' }
  }),
  createExternalInvoice: (server) => buildExternalInvoiceInput(server),
  runBilling: () => ({ body: { month: TEST_MONTH } }),
  listDrafts: undefined,
  discardDrafts: () => ({ query: { month: TEST_MONTH } }),
  issueDrafts: async (server) => ({ body: { ids: [(await createDraft(server)).id] } }),
  listBillingAccounts: undefined,
  listCharges: createCompanyQuery,
  createCharge: createChargeInput,
  updateCharge: createChargeInput,
  deleteCharge: createChargeInput
}

export const expectations: AccessExpectations = {
  routes: [
    ...[invoiceRoutes.listInvoices, invoiceRoutes.exportInvoices].map((route) => ({
      route,
      allowed: READER_ROLES,
      markerVisibleTo: INVOICE_READERS,
      createInput: async (server) => ({ marker: (await issueInvoice(server)).number })
    })),
    {
      route: invoiceRoutes.getInvoiceSummary,
      allowed: READER_ROLES,
      markerVisibleTo: INVOICE_READERS,
      createInput: async (server) => ({ marker: (await issueInvoice(server)).dueDate })
    },
    ...[invoiceRoutes.getInvoice, invoiceRoutes.getInvoicePdf].map((route) => ({
      route,
      allowed: INVOICE_READERS,
      notFound: ['otherAdmin'],
      createInput: createInvoiceInput
    })),
    {
      route: invoiceRoutes.payInvoice,
      allowed: ['admin'],
      notFound: ['otherAdmin'],
      createInput: createInvoiceInput
    },
    ...Object.entries(MANAGEMENT_INPUTS).map(([name, createInput]) => ({
      route: invoiceRoutes[name],
      allowed: MANAGEMENT,
      createInput
    }))
  ],
  events: [
    {
      type: 'invoice.updated',
      recipients: INVOICE_READERS,
      async prepare(server) {
        const input = await createInvoiceInput(server)
        return {
          trigger: () => recordTransfer(server, input.params),
          changedQueries: [
            [invoiceRoutes.listInvoices],
            [invoiceRoutes.getInvoiceSummary],
            [invoiceRoutes.getInvoice, input]
          ]
        }
      }
    },
    {
      type: 'billing.updated',
      recipients: MANAGEMENT,
      async prepare(server) {
        const { id } = await createDraft(server)
        return {
          trigger: () => createCharge(server),
          changedQueries: [
            [invoiceRoutes.listDrafts],
            [invoiceRoutes.listBillingAccounts],
            [invoiceRoutes.listCharges, await createCompanyQuery(server)],
            [invoiceRoutes.getInvoice, { params: { id } }]
          ]
        }
      }
    }
  ]
}
