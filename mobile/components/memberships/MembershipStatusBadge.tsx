import type { MembershipStatus } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatusBadge } from '@/components/common/StatusBadge'
import { MEMBERSHIP_STATUS_TONES } from '@/constants/memberships'

type Props = { status: MembershipStatus }

export function MembershipStatusBadge({ status }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <StatusBadge tone={MEMBERSHIP_STATUS_TONES[status]} label={t(`memberships.status.${status}`)} />
  )
}
