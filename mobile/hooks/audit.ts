import { auditRoutes } from '@oriel/contract/audit/routes'
import type { AuditEntry, AuditFilter } from '@oriel/contract/audit/schemas'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { AuditFormatter } from '@/lib/audit/AuditFormatter'

import { type PagedQuery, useRoutePages } from './api'
import { useFormatter } from './tower'

export type AuditQuery = PagedQuery<AuditEntry>

/** Never stored on the device, where a name would outlive its erasure. */
export function useAuditEntries(filter: AuditFilter): AuditQuery {
  return useRoutePages(auditRoutes.listAuditEntries, { query: filter }, { isSearch: true })
}

export function useAuditFormatter(): AuditFormatter {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return useMemo(() => new AuditFormatter(t, formatter), [t, formatter])
}
