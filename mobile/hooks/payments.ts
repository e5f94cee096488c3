import { paymentRoutes } from '@oriel/contract/payments/routes'
import type { Payment } from '@oriel/contract/payments/schemas'
import type { UseMutationResult } from '@tanstack/react-query'

import { PAYMENT_QUERY_ROUTES } from '@/lib/events/payments'

import {
  type FileExport,
  type PagedQuery,
  type RouteMutation,
  type RouteMutationCallbacks,
  type RouteQuery,
  useFileExport,
  useRouteMutation,
  useRoutePages,
  useRouteQuery
} from './api'

export function usePayment(id: string | undefined): RouteQuery<typeof paymentRoutes.getPayment> {
  const params = { id: id ?? '' }
  return useRouteQuery(paymentRoutes.getPayment, { params }, { enabled: id !== undefined })
}

export function useReceiptExport(): UseMutationResult<
  void,
  Error,
  FileExport<typeof paymentRoutes.getReceipt>
> {
  return useFileExport(paymentRoutes.getReceipt)
}

export function useRefundsDue(): PagedQuery<Payment> {
  return useRoutePages(paymentRoutes.listRefundsDue, { query: {} })
}

export function useRecordRefund(
  callbacks: RouteMutationCallbacks<typeof paymentRoutes.recordRefund>
): RouteMutation<typeof paymentRoutes.recordRefund> {
  return useRouteMutation(paymentRoutes.recordRefund, {
    ...callbacks,
    invalidates: PAYMENT_QUERY_ROUTES
  })
}
