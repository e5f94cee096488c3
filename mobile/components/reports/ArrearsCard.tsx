import type { Report } from '@oriel/contract/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useScales } from '@/hooks/reports'

import { SeriesCard } from './SeriesCard'

type Props = { arrears: Report['arrears'] }

export function ArrearsCard({ arrears: { total, byAge, byCompany } }: Props): ReactNode {
  const { t } = useTranslation()
  const scales = useScales()
  const series = byAge.map(({ minDays, maxDays, overdueCents }) => {
    const range = maxDays === null ? `${minDays}+` : `${minDays}–${maxDays}`
    return { label: t('reports.arrears.age', { range }), axisLabel: range, value: overdueCents }
  })
  return (
    <SeriesCard
      metric="arrears"
      scale={scales.cents}
      total={total.invoiceCount > 0 ? total.overdueCents : null}
      caption={t('reports.arrears.caption', { count: total.invoiceCount })}
      series={series}
      breakdown={byCompany.map(({ name, overdueCents }) => ({ label: name, value: overdueCents }))}
    />
  )
}
