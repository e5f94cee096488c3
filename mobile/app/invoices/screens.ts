import { type DocumentKind, INVOICE_READER_ROLES } from '@oriel/contract/invoices/schemas'

import type { ScreenDefinitions } from '../navigation/defineScreens'

export type InvoiceParamList = {
  /** In a wide window, `invoiceId` is the invoice beside the list. */
  Invoices: { invoiceId?: string } | undefined
  /** `companyId` restricts the list to one company. */
  Billing: { invoiceId?: string; companyId?: string } | undefined
  Invoice: { invoiceId: string }
  InvoiceDocument: { invoiceId: string; kind?: DocumentKind }
  BillingRun: { month?: string; invoiceId?: string } | undefined
  /** `companyId` is the company whose charges a wide window shows beside the list. */
  BillingAccounts: { companyId?: string } | undefined
  CompanyCharges: { companyId: string }
  ExternalInvoice: undefined
}

const READER_SCREEN = { tab: 'More', roles: INVOICE_READER_ROLES } as const
const MANAGEMENT_SCREEN = { tab: 'More', roles: ['management'] } as const

export const invoiceScreens: ScreenDefinitions<InvoiceParamList> = {
  Invoices: {
    path: 'invoices',
    tab: 'More',
    roles: ['admin'],
    menuEntry: {
      menu: 'company',
      icon: 'document-text-outline',
      title: 'invoices.title',
      subtitle: 'invoices.menuSubtitle'
    }
  },
  Billing: {
    ...MANAGEMENT_SCREEN,
    path: 'billing',
    menuEntry: {
      menu: 'building',
      icon: 'wallet-outline',
      title: 'invoices.billing.title',
      subtitle: 'invoices.billing.menuSubtitle'
    }
  },
  Invoice: { ...READER_SCREEN, path: 'invoices/:invoiceId' },
  InvoiceDocument: { ...READER_SCREEN, path: 'invoices/:invoiceId/document' },
  BillingRun: { ...MANAGEMENT_SCREEN, path: 'billing/run' },
  BillingAccounts: { ...MANAGEMENT_SCREEN, path: 'billing/charges' },
  CompanyCharges: { ...MANAGEMENT_SCREEN, path: 'billing/charges/:companyId' },
  ExternalInvoice: { ...MANAGEMENT_SCREEN, path: 'billing/external' }
}
