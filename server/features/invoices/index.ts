import { invoiceRoutes } from '@oriel/contract/invoices/routes'

import type { Feature } from '../../context'
import { toSinglePage } from '../../db/pagination'
import { bindRoutes } from '../../lib/http/handlers'
import {
  createCharge,
  deleteCharge,
  listBillingAccounts,
  listCharges,
  updateCharge
} from './charges'
import { creditInvoice } from './creditInvoice'
import { getInvoicePdf } from './documents'
import { discardDrafts, runBilling } from './drafts'
import { exportInvoices } from './exportInvoices'
import { payInvoice, recordTransfer, reverseTransfer } from './invoicePayments'
import {
  getInvoice,
  getInvoiceDetail,
  getInvoiceSummary,
  listDrafts,
  listInvoices
} from './invoices'
import { createExternalInvoice, issueDrafts } from './issueInvoices'
import { mailInvoiceJob } from './mailInvoice'
import { sendInvoiceRemindersJob } from './reminders'

export const invoiceFeature: Feature = {
  routes: bindRoutes(invoiceRoutes, {
    listInvoices: ({ context, viewer, query }) => listInvoices(context, viewer, query),
    getInvoiceSummary: ({ context, viewer }) => getInvoiceSummary(context, viewer),
    exportInvoices: ({ context, viewer, query }) => exportInvoices(context, viewer, query),
    getInvoice: ({ context, viewer, params }) => getInvoiceDetail(context, viewer, params.id),
    getInvoicePdf: ({ context, viewer, params, query }) =>
      getInvoicePdf(context, viewer, params.id, query.kind),
    payInvoice: ({ context, viewer, params }) => payInvoice(context, viewer, params.id),
    recordTransfer: ({ context, viewer, params, body }) =>
      recordTransfer(context, viewer, params.id, body),
    reverseTransfer: ({ context, viewer, params }) =>
      reverseTransfer(context, viewer, params.id, params.paymentId),
    creditInvoice: ({ context, viewer, params, body }) =>
      creditInvoice(context, viewer, params.id, body),
    createExternalInvoice: ({ context, viewer, query, body }) =>
      createExternalInvoice(context, viewer, query, body),
    runBilling: ({ context, viewer, body }) => runBilling(context, viewer, body.month),
    listDrafts: ({ context, viewer }) => listDrafts(context, viewer).then(toSinglePage),
    discardDrafts: ({ context, query }) => discardDrafts(context, query),
    issueDrafts: ({ context, viewer, body }) => issueDrafts(context, viewer, body.ids),
    listBillingAccounts: ({ context }) => listBillingAccounts(context).then(toSinglePage),
    listCharges: ({ context, query }) => listCharges(context, query.companyId).then(toSinglePage),
    createCharge: ({ context, viewer, body }) => createCharge(context, viewer, body),
    updateCharge: ({ context, viewer, params, body }) =>
      updateCharge(context, viewer, params.id, body),
    deleteCharge: ({ context, viewer, params }) => deleteCharge(context, viewer, params.id)
  }),
  jobs: [mailInvoiceJob, sendInvoiceRemindersJob],
  cardLoaders: { invoice: getInvoice }
}
