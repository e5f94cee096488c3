import { formatWindow, getVisitStatus } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { useTranslation } from 'react-i18next'

import type { VisitDisplayStatus } from '@/constants/visits'

import { useFormatter } from '../tower'

type VisitLabels = {
  name: string
  host: string
  status: string
  /** When the visitor checked out, or else checked in, or else `time`. */
  statusTime: string
  /** The arrival window. */
  time: string
  /** The day and `time`. */
  schedule: string
}

/** Derives expiry on the device too, so that a cached pass does not read "Expected" after its date. */
export function useVisitStatus(visit: Visit): VisitDisplayStatus {
  const { today } = useFormatter()
  return visit.checkedOutAt ? 'checked_out' : getVisitStatus(visit, today)
}

export function useVisitLabels(visit: Visit): VisitLabels {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { hostName, hostLevels } = visit
  const time = visit.isWalkIn ? visit.windowStart : formatWindow(visit)
  const status = useVisitStatus(visit)
  const statusInstant = visit.checkedOutAt ?? visit.arrivedAt
  return {
    name: visit.visitorName || t('visits.erasedName'),
    host:
      hostLevels.length > 0
        ? t('visits.hostOnLevel', { name: hostName, level: hostLevels.join(' / ') })
        : hostName,
    status: t(`visits.status.${status}`),
    statusTime: statusInstant ? formatter.formatTime(statusInstant) : time,
    time,
    schedule: `${formatter.formatDay(visit.date)}, ${time}`
  }
}
