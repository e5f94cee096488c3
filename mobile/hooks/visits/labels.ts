import { formatWindow, getVisitStatus } from '@oriel/contract/visits/rules'
import type { Visit } from '@oriel/contract/visits/schemas'
import { useTranslation } from 'react-i18next'

import type { VisitDisplayStatus } from '@/constants/visits'

import { useFormatter } from '../tower'

type VisitLabels = { name: string; host: string; time: string; schedule: string }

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
  return {
    name: visit.visitorName || t('visits.erasedName'),
    host:
      hostLevels.length > 0
        ? t('visits.hostOnLevel', { name: hostName, level: hostLevels.join(' / ') })
        : hostName,
    time,
    schedule: `${formatter.formatDay(visit.date)}, ${time}`
  }
}
