import type { BillingAccount, Charge, NewCharge } from '@oriel/contract/invoices/charges'
import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import type { ExternalInvoiceInput, Invoice, InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { UseMutationResult } from '@tanstack/react-query'

import type { PickedDocument } from '@/lib/device/documents'
import { BILLING_QUERY_ROUTES, INVOICE_QUERY_ROUTES } from '@/lib/events/invoices'

import {
  type ListQuery,
  type MutationCallbacks,
  type RouteMutation,
  type RouteMutationCallbacks,
  useAction,
  useRouteList,
  useRouteMutation
} from './api'
import { useRuntime } from './runtime'

type InvoiceRoutes = typeof invoiceRoutes
type ExternalInvoiceUpload = { input: ExternalInvoiceInput; document: PickedDocument }

const CHANGED_ROUTES = [...new Set([...BILLING_QUERY_ROUTES, ...INVOICE_QUERY_ROUTES])]

export function useInvoiceDrafts(): ListQuery<Invoice> {
  return useRouteList(invoiceRoutes.listDrafts, {})
}

export function useBillingAccounts(): ListQuery<BillingAccount> {
  return useRouteList(invoiceRoutes.listBillingAccounts, {})
}

export function useCharges(companyId: string): ListQuery<Charge> {
  return useRouteList(invoiceRoutes.listCharges, { query: { companyId } })
}

/** Any of management's writes, by route name. Each one refetches the billing queries. */
export function useBillingMutation<Name extends keyof InvoiceRoutes>(
  name: Name,
  callbacks: RouteMutationCallbacks<InvoiceRoutes[Name]> = {}
): RouteMutation<InvoiceRoutes[Name]> {
  return useRouteMutation(invoiceRoutes[name], { ...callbacks, invalidates: CHANGED_ROUTES })
}

export function useSaveCharge(
  existingId: string | undefined,
  callbacks: MutationCallbacks<void, NewCharge>
): UseMutationResult<void, Error, NewCharge> {
  const { api, cache } = useRuntime()
  return useAction(async (body: NewCharge) => {
    if (existingId) await api.call(invoiceRoutes.updateCharge, { params: { id: existingId }, body })
    else await api.call(invoiceRoutes.createCharge, { body })
    await cache.invalidateRoutes(BILLING_QUERY_ROUTES)
  }, callbacks)
}

export function useCreateExternalInvoice(
  callbacks: MutationCallbacks<InvoiceDetail, ExternalInvoiceUpload>
): UseMutationResult<InvoiceDetail, Error, ExternalInvoiceUpload> {
  const { api, cache } = useRuntime()
  return useAction(async ({ input, document }: ExternalInvoiceUpload) => {
    const query = { ...input, coversMonthlyCharges: String(input.coversMonthlyCharges) }
    const bytes = await document.readBytes()
    const invoice = await api.upload(invoiceRoutes.createExternalInvoice, { query }, { bytes })
    await cache.invalidateRoutes(CHANGED_ROUTES)
    return invoice
  }, callbacks)
}
