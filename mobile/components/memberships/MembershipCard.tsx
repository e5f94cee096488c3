import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { PassFrame } from '@/components/passes/PassFrame'
import { useFormatter } from '@/hooks/tower'

import { MembershipStatusBadge } from './MembershipStatusBadge'

type Props = { membership: Membership; showsStatus?: boolean; children?: ReactNode }

export function MembershipCard({ membership, showsStatus = true, children }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { planName, startDate, requestedAt, monthlyCents, billing } = membership
  return (
    <PassFrame
      name={membership.userName}
      companyName={membership.companyName}
      badge={showsStatus && <MembershipStatusBadge membership={membership} />}
      facts={[
        { label: t('memberships.plan'), value: planName },
        {
          label: t(startDate ? 'memberships.memberSince' : 'memberships.requestedAt'),
          value: formatter.formatFullDate(startDate ?? formatter.getDate(requestedAt))
        },
        { label: t('memberships.perMonth'), value: formatter.formatMoney(monthlyCents) },
        { label: t('memberships.paidBy'), value: t(`memberships.billing.${billing}`) }
      ]}>
      {children}
    </PassFrame>
  )
}
