import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useScheduledChangeText } from '@/hooks/membershipChangeText'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { MembershipCard } from './MembershipCard'

type Props = { membership: Membership }

/** One membership as an admin or management sees it. */
export function MembershipDetails({ membership }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isAdmin = useAccessRole() === 'admin'
  const scheduledChangeText = useScheduledChangeText(membership)
  const { status, billing, endDate, endReason, declineNote } = membership
  const pendingReason = billing === 'invoice' ? 'approval' : 'payment'
  return (
    <>
      <MembershipCard membership={membership} />
      {status === 'pending' && (
        <Callout
          tone="neutral"
          icon="information-circle-outline"
          text={
            isAdmin
              ? t('memberships.review.approveHint')
              : t(`memberships.review.waitsFor.${pendingReason}`)
          }
        />
      )}
      {scheduledChangeText !== null && (
        <Callout tone="info" icon="calendar-outline" text={scheduledChangeText} />
      )}
      {status === 'ended' && (
        <Callout
          tone="neutral"
          icon="time-outline"
          text={joinDetails(
            t(`memberships.review.endReasons.${endReason ?? 'cancelled'}`),
            endDate && formatter.formatFullDate(endDate),
            declineNote
          )}
        />
      )}
    </>
  )
}
