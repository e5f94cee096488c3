import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { MEMBERSHIP_STATUS_TONES } from '@/constants/memberships'

type Props = { membership: Membership }

export function MembershipStatusBadge({ membership: { status, endReason } }: Props): ReactNode {
  const { t } = useTranslation()
  // These requests never became a membership, so "Ended" would mislead.
  const hasNeverStarted = endReason === 'withdrawn' || endReason === 'declined'
  return (
    <StatusBadge
      tone={MEMBERSHIP_STATUS_TONES[status]}
      label={
        hasNeverStarted
          ? t(`memberships.review.endReasons.${endReason}`)
          : t(`memberships.status.${status}`)
      }
    />
  )
}
