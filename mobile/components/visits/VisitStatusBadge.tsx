import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { VISIT_STATUS_TONES } from '@/constants/visits'
import { useVisitStatus } from '@/hooks/visits/labels'

type Props = { visit: Visit }

export function VisitStatusBadge({ visit }: Props): ReactNode {
  const { t } = useTranslation()
  const status = useVisitStatus(visit)
  return <StatusBadge tone={VISIT_STATUS_TONES[status]} label={t(`visits.status.${status}`)} />
}
