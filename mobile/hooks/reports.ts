import { reportRoutes } from '@oriel/contract/reports/routes'
import type { ReportPeriod } from '@oriel/contract/reports/schemas'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { createScales, type Scales } from '@/lib/reports/scales'

import { type RouteQuery, useRouteQuery } from './api'
import { useFormatter } from './tower'

export function useReport(period: ReportPeriod): RouteQuery<typeof reportRoutes.getReport> {
  return useRouteQuery(reportRoutes.getReport, { query: { period } })
}

export function useScales(): Scales {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return useMemo(() => createScales(t, formatter), [t, formatter])
}
