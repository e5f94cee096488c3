import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useFormatter } from '@/hooks/tower'

type Props = { membership: Membership }

export function EndedMembershipCallout({ membership }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { endReason, declineNote, startDate, endDate } = membership
  if (endReason === 'declined') {
    const text = declineNote
      ? t('memberships.ended.declinedWithNote', { note: declineNote })
      : t('memberships.ended.declined')
    return <Callout text={text} />
  }
  if (!startDate || !endDate) return null
  return (
    <Callout
      tone="neutral"
      icon="time-outline"
      text={t('memberships.ended.on', { date: formatter.formatFullDate(endDate) })}
    />
  )
}
