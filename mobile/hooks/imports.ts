import { ApiError } from '@oriel/contract/errors'
import { importRoutes } from '@oriel/contract/imports/routes'
import {
  IMPORT_MAX_BYTES,
  type ImportDetail,
  importErrors,
  type ImportRow,
  type ImportSummary,
  type NewImport,
  type RowFilter
} from '@oriel/contract/imports/schemas'
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useEffect, useState } from 'react'

import { IMPORT_MIME_TYPES } from '@/constants/imports'
import { isTransientError } from '@/lib/api/request'
import { createId } from '@/lib/device/createId'
import { pickDocument, type PickedDocument } from '@/lib/device/documents'
import { getRouteKey } from '@/lib/query/RouteCache'

import {
  type PagedQuery,
  type RouteMutation,
  useAction,
  useFileExport,
  useRouteMutation,
  useRoutePages
} from './api'
import { useRuntime } from './runtime'

const APPLY_POLL_INTERVAL_MS = 500
const WELCOME_MAIL_POLL_INTERVAL_MS = 3000

export type ImportUpload = {
  chooseFile: () => void
  /** The fraction of the file that has been sent. Undefined unless an upload is under way. */
  progress: number | undefined
  /** Why the last file cannot be imported. */
  refusal: Error | undefined
}

function getImportKey(id: string): QueryKey {
  return getRouteKey(importRoutes.getImport, { params: { id } })
}

function getPollInterval(detail: ImportDetail | undefined): number | false {
  if (!detail) return false
  if (detail.status === 'applying') return APPLY_POLL_INTERVAL_MS
  const { isSending, recipientCount, waitingCount, sentCount } = detail.welcomeMails
  const expectedCount = isSending ? recipientCount : recipientCount - waitingCount
  return sentCount < expectedCount && WELCOME_MAIL_POLL_INTERVAL_MS
}

export function useImports(): PagedQuery<ImportSummary> {
  return useRoutePages(importRoutes.listImports, { query: {} })
}

/** Polls while the import or its welcome mails are under way, and keeps the lists consistent. */
export function useImport(id: string, { enabled = true } = {}): UseQueryResult<ImportDetail> {
  const { api, cache } = useRuntime()
  const query = useQuery({
    queryKey: getImportKey(id),
    queryFn: () => api.call(importRoutes.getImport, { params: { id } }),
    refetchInterval: ({ state }) => getPollInterval(state.data),
    staleTime: 0,
    enabled
  })
  const version = enabled && query.data && `${query.data.status}:${query.data.preview.hash}`
  useEffect(() => {
    if (version)
      void cache.invalidateRoutes([importRoutes.listImports, importRoutes.listImportRows])
  }, [cache, version])
  return query
}

export function useImportRows(id: string, filter: RowFilter): PagedQuery<ImportRow> {
  return useRoutePages(
    importRoutes.listImportRows,
    { params: { id }, query: filter },
    { isSearch: true }
  )
}

export function useImportUpload(
  target: Pick<NewImport, 'kind' | 'replacesId'>,
  onUploaded: (importId: string) => void
): ImportUpload {
  const { api, cache } = useRuntime()
  const [progress, setProgress] = useState(0)

  async function uploadFile(file: PickedDocument & { id: string }): Promise<string> {
    setProgress(0)
    if (file.size > IMPORT_MAX_BYTES) throw new ApiError(importErrors.import_file_too_large)
    const draft = await api.upload(
      importRoutes.createImport,
      { query: { ...target, id: file.id, fileName: file.name } },
      { bytes: await file.readBytes(), onProgress: setProgress }
    )
    cache.queryClient.setQueryData(getImportKey(draft.id), draft)
    return draft.id
  }

  const upload = useAction(uploadFile, {
    onSuccess: (importId) => onUploaded(importId),
    onError: (error) => !isTransientError(error)
  })
  const picking = useAction(() => pickDocument(IMPORT_MIME_TYPES), {
    onSuccess: (file) => file && upload.mutate({ ...file, id: createId() })
  })
  return {
    chooseFile: () => picking.mutate(),
    progress: upload.isPending ? progress : undefined,
    refusal: upload.error && !isTransientError(upload.error) ? upload.error : undefined
  }
}

export function useTemplateDownload(kind: NewImport['kind'], fileName: string): () => void {
  const download = useFileExport(importRoutes.downloadImportTemplate)
  return () =>
    download.mutate({ input: { params: { kind } }, name: fileName, mimeType: 'text/csv' })
}

export function useUpdateImport(
  onSuccess?: () => void
): RouteMutation<typeof importRoutes.updateImport> {
  return useRouteMutation(importRoutes.updateImport, {
    invalidates: [importRoutes.getImport],
    onSuccess
  })
}

export function useDeleteImport(
  onSuccess: () => void
): RouteMutation<typeof importRoutes.deleteImport> {
  return useRouteMutation(importRoutes.deleteImport, {
    invalidates: [importRoutes.listImports],
    onSuccess
  })
}

export function useApplyImport(): RouteMutation<typeof importRoutes.applyImport> {
  const { cache } = useRuntime()
  const invalidates = [importRoutes.getImport]
  return useRouteMutation(importRoutes.applyImport, {
    invalidates,
    onError() {
      // Another manager may have changed the draft.
      void cache.invalidateRoutes(invalidates)
      return false
    }
  })
}

export function useWelcomeMailSending(
  onSuccess: () => void
): RouteMutation<typeof importRoutes.setWelcomeMailSending> {
  return useRouteMutation(importRoutes.setWelcomeMailSending, {
    invalidates: [importRoutes.getImport],
    onSuccess
  })
}
