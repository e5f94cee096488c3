import { type DailyHours, getOpeningPeriod, type WeeklyHours } from '@oriel/contract/openingHours'
import { getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useNow } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

import { StatusBadge } from './StatusBadge'

type Props = { hours: DailyHours | WeeklyHours }

export function OpenNowBadge({ hours }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const now = useNow()
  const { isOpen, start } = getOpeningPeriod(hours, now, formatter.timeZone)
  if (isOpen) return <StatusBadge tone="good" label={t('common.openNow')} />
  const opensWithinDay = getMinutesBetween(now, start) < 24 * 60
  const time = opensWithinDay
    ? formatter.formatTime(start)
    : formatter.formatDateParts(formatter.getDate(start), { weekday: 'short' })
  return <StatusBadge tone="neutral" label={t('common.opens', { time })} />
}
