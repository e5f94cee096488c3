import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import type { Invoice, InvoiceFilter } from '@oriel/contract/invoices/schemas'

import { INVOICE_QUERY_ROUTES } from '@/lib/events/invoices'

import {
  type PagedQuery,
  type RouteMutation,
  type RouteQuery,
  useFileExport,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

export function useInvoices(query: InvoiceFilter): PagedQuery<Invoice> {
  return useRoutePages(invoiceRoutes.listInvoices, { query }, { isSearch: Boolean(query.search) })
}

export function useInvoiceSummary(): RouteQuery<typeof invoiceRoutes.getInvoiceSummary> {
  return useRouteQuery(invoiceRoutes.getInvoiceSummary, {})
}

export function useInvoice(
  id: string,
  enabled = true
): RouteQuery<typeof invoiceRoutes.getInvoice> {
  return useRouteQuery(invoiceRoutes.getInvoice, { params: { id } }, { enabled })
}

export function usePayInvoice(): RouteMutation<typeof invoiceRoutes.payInvoice> {
  return useRouteMutation(invoiceRoutes.payInvoice, {
    invalidates: INVOICE_QUERY_ROUTES,
    // `useCardPayment` shows the error.
    onError: () => true
  })
}

export function useInvoiceExport(query: InvoiceFilter): () => void {
  const { mutate } = useFileExport(invoiceRoutes.exportInvoices)
  return () => mutate({ input: { query }, name: 'invoices.csv', mimeType: 'text/csv' })
}
