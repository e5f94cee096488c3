import { formatLevelRanges, getNoticePhase, type NoticePhase } from '@oriel/contract/notices/rules'
import type { NoticeSummary } from '@oriel/contract/notices/schemas'
import type { TFunction } from 'i18next'
import { useTranslation } from 'react-i18next'

import type { IconName } from '@/constants/icons'
import { BUILDING_SYSTEM_ICONS, NOTICE_KIND_ICONS, NOTICE_TONES } from '@/constants/notices'
import type { Tone } from '@/constants/theme'
import type { Formatter } from '@/lib/Formatter'
import { formatPeriod } from '@/lib/office/formatPeriod'
import { getUnitsLabel } from '@/lib/office/units'

import { useNow } from './runtime'
import { useFormatter } from './tower'

export type NoticeDescription = {
  phase: NoticePhase
  icon: IconName
  tone: Tone
  /** Undefined for an open announcement. */
  statusLabel?: string
  scopeLabel: string
  /** When open works or an open disruption take place, or are expected to end. */
  schedule?: string
  /** The time since the last update. */
  age: string
}

function getStatusLabel(
  t: TFunction,
  { kind }: NoticeSummary,
  phase: NoticePhase
): string | undefined {
  if (phase === 'resolved') return t(`notices.resolvedLabels.${kind}`)
  return kind === 'announcement' ? undefined : t(`notices.phases.${phase}`)
}

function getScopeLabel(t: TFunction, { scope, levels, units }: NoticeSummary): string {
  if (scope === 'tower') return t('notices.scopes.tower')
  if (scope === 'floors') {
    return t('notices.levels', { count: levels.length, levels: formatLevelRanges(levels) })
  }
  return units.length > 0 ? getUnitsLabel(t, units) : t('notices.formerTenant')
}

function getSchedule(
  t: TFunction,
  formatter: Formatter,
  { kind, startsAt, expectedEndAt }: NoticeSummary,
  phase: NoticePhase
): string | undefined {
  if (kind === 'announcement' || phase === 'resolved') return undefined
  if (phase === 'upcoming' && startsAt) return formatPeriod(t, formatter, startsAt, expectedEndAt)
  if (expectedEndAt === null) return t('notices.noEstimate')
  return t(phase === 'overdue' ? 'office.expectedEndPassed' : 'office.expectedEnd', {
    time: formatter.formatDateTime(expectedEndAt, 'inline')
  })
}

export function useNoticeDescription(notice: NoticeSummary): NoticeDescription {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const phase = getNoticePhase(notice, now)
  return {
    phase,
    icon: notice.system ? BUILDING_SYSTEM_ICONS[notice.system] : NOTICE_KIND_ICONS[notice.kind],
    tone: NOTICE_TONES[notice.kind][phase],
    statusLabel: getStatusLabel(t, notice, phase),
    scopeLabel: getScopeLabel(t, notice),
    schedule: getSchedule(t, formatter, notice, phase),
    age: formatter.formatAge(notice.updatedAt, now)
  }
}
