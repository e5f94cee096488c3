import { invoiceRoutes } from '@oriel/contract/invoices/routes'
import type { DocumentKind, InvoiceDetail } from '@oriel/contract/invoices/schemas'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'

import { saveDocument, shareDocument } from '@/lib/device/documents'
import type { DownloadedFile } from '@/lib/device/files'
import { showSuccessToast } from '@/lib/toast'

import { useAction } from './api'
import { useRuntime } from './runtime'

export type InvoiceDocument = { invoice: InvoiceDetail; kind: DocumentKind }

/** The PDF stays in memory only, so signing out leaves no copy on the device. */
export function useInvoicePdf({ invoice, kind }: InvoiceDocument): UseQueryResult<ArrayBuffer> {
  const { api } = useRuntime()
  const { id, number, lines, status } = invoice
  return useQuery({
    // A draft's PDF changes with its lines, and when it gets its number.
    queryKey: [invoiceRoutes.getInvoicePdf.path, id, kind, number || lines],
    queryFn: () => api.download(invoiceRoutes.getInvoicePdf, { params: { id }, query: { kind } }),
    staleTime: ({ state }) => (status !== 'draft' && state.data ? 'static' : 0),
    gcTime: 10 * 60_000,
    meta: { isPersisted: false }
  })
}

export function useDocumentActions(document: InvoiceDocument): {
  isReady: boolean
  download: () => void
  share: () => void
} {
  const { t } = useTranslation()
  const { invoice, kind } = document
  const bytes = useInvoicePdf(document).data
  const number = kind === 'invoice' ? invoice.number : invoice.creditNote?.number
  const file: DownloadedFile | undefined = bytes && {
    name: `${number || t('invoices.draft')}.pdf`,
    mimeType: 'application/pdf',
    bytes
  }
  const saving = useAction(saveDocument, {
    onSuccess: (isSaved) => isSaved && showSuccessToast(t('common.saved'))
  })
  const sharing = useAction(shareDocument)
  return {
    isReady: file !== undefined && !saving.isPending && !sharing.isPending,
    download: () => file && saving.mutate(file),
    share: () => file && sharing.mutate(file)
  }
}
