import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { CrossFade } from '@/components/common/CrossFade'
import { PassFrame } from '@/components/passes/PassFrame'
import { useFormatter } from '@/hooks/tower'
import { useVisitLabels, useVisitStatus } from '@/hooks/visits/labels'

import { VisitStatusBadge } from './VisitStatusBadge'

type Props = { visit: Visit; children?: ReactNode }

/** `children` stand between the visitor's name and the facts. */
export function PassCard({ visit, children }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const labels = useVisitLabels(visit)
  const status = useVisitStatus(visit)
  const facts = [
    { label: t('common.date'), value: formatter.formatDate(visit.date) },
    { label: t('visits.fields.arrival'), value: labels.time },
    { label: t('visits.fields.host'), value: labels.host }
  ]
  if (visit.plate) facts.push({ label: t('visits.fields.vehicle'), value: visit.plate })

  return (
    <PassFrame
      name={labels.name}
      companyName={visit.visitorCompany}
      badge={
        <CrossFade value={status}>
          <VisitStatusBadge visit={visit} />
        </CrossFade>
      }
      facts={facts}>
      {children}
    </PassFrame>
  )
}
