import { chatRoutes } from '@oriel/contract/chat/routes'
import { getOpeningPeriod, isOpenAllDay } from '@oriel/contract/openingHours'
import type { Desk } from '@oriel/contract/roles'
import { useTranslation } from 'react-i18next'

import { joinDetails, preventWrapping } from '@/lib/text'

import { useRouteList } from '../api'
import { useIsOffline, useNow } from '../runtime'
import { useFormatter, useTower } from '../tower'

export type DeskStatus = {
  /** One line, such as "Online · usually replies in 4 min". */
  summary: string
  /** The start of the next opening period, or undefined within the desk's hours. */
  opensAt?: string
}

export function useDeskStatus(desk: Desk): DeskStatus {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { deskHours, timeZone } = useTower()
  const period = getOpeningPeriod(deskHours[desk], useNow(), timeZone)
  const availability = useRouteList(chatRoutes.listDesks, {}).data?.find(
    (item) => item.desk === desk
  )
  // Cached presence says nothing about the present.
  const isOnline = !useIsOffline() && availability?.isOnline
  const opensAt = period.isOpen ? undefined : period.start

  if (opensAt && !isOnline) {
    return { opensAt, summary: t('chat.desk.closed', { time: formatter.formatTimestamp(opensAt) }) }
  }
  const openLabel = isOpenAllDay(deskHours[desk])
    ? t('chat.desk.openAllDay')
    : t('chat.desk.openUntil', { time: formatter.formatTime(period.end) })
  const replySeconds = availability?.usualReplySeconds ?? null
  const replyLabel =
    replySeconds !== null &&
    preventWrapping(
      t('chat.desk.usualReply', { duration: formatter.formatRoundedDuration(replySeconds / 60) })
    )
  return { opensAt, summary: joinDetails(isOnline ? t('chat.desk.online') : openLabel, replyLabel) }
}
