import type { Membership } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useScheduledChangeText } from '@/hooks/membershipChangeText'
import { useMembershipMutation } from '@/hooks/memberships'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

import { DeclineSheet } from './DeclineSheet'
import { DetailRows } from './DetailRows'
import { MembershipStatusBadge } from './MembershipStatusBadge'

type Props = { membership: Membership; onClose: () => void }

/** One membership as an admin or management sees it, with the decisions that they can take. */
export function MembershipSheet({ membership, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const scheduledChangeText = useScheduledChangeText(membership)
  const [isDeclining, setIsDeclining] = useState(false)
  const { id, planId, status, startDate, endDate, endReason } = membership
  const canDecide = useAccessRole() === 'admin' && status === 'pending'
  const hasEnded = status === 'ended'
  const revocation = useMembershipMutation('setMembershipRevoked')
  const approval = useMembershipMutation('approveMembership', {
    onSuccess() {
      onClose()
      showSuccessToast(t('memberships.review.approved'))
    }
  })

  function renderFooter(): ReactNode {
    if (canDecide) {
      return (
        <>
          <Button
            label={t('memberships.review.approve')}
            isLoading={approval.isPending}
            onPress={() => approval.mutate({ params: { id }, query: { planId } })}
          />
          <Button
            variant="secondary"
            label={t('memberships.review.decline')}
            onPress={() => setIsDeclining(true)}
          />
        </>
      )
    }
    if (status === 'pending' || hasEnded || endReason === 'cancelled') return undefined
    const isRevoked = endReason === 'revoked'
    return (
      <Button
        variant={isRevoked ? 'secondary' : 'destructive'}
        label={t(isRevoked ? 'memberships.review.undoRevoke' : 'memberships.review.revoke')}
        isLoading={revocation.isPending}
        onPress={() => revocation.mutate({ params: { id }, body: { isRevoked: !isRevoked } })}
      />
    )
  }

  return (
    <Sheet
      title={membership.userName}
      subtitle={membership.companyName}
      onClose={onClose}
      footer={renderFooter()}>
      <MembershipStatusBadge status={status} />
      {scheduledChangeText !== null && (
        <Callout tone="info" icon="calendar-outline" text={scheduledChangeText} />
      )}
      <DetailRows
        rows={[
          [t('memberships.plan'), membership.planName],
          [t('memberships.perMonth'), formatter.formatMoney(membership.monthlyCents)],
          [t('memberships.paidBy'), t(`memberships.billing.${membership.billing}`)],
          startDate
            ? [t('memberships.review.startDate'), formatter.formatFullDate(startDate)]
            : [
                t('memberships.review.requestedAt'),
                formatter.formatDateTime(membership.requestedAt)
              ],
          [
            t(`memberships.review.endReasons.${endReason ?? 'cancelled'}`),
            hasEnded && endDate ? formatter.formatFullDate(endDate) : null
          ],
          [t('memberships.review.note'), membership.declineNote]
        ]}
      />
      {canDecide && (
        <Text variant="small" color="muted">
          {t('memberships.review.approveHint')}
        </Text>
      )}
      {isDeclining && (
        <DeclineSheet
          membership={membership}
          onDeclined={onClose}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Sheet>
  )
}
