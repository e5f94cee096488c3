import type { Membership } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { useMembershipMutation } from '@/hooks/memberships'
import { showSuccessToast } from '@/lib/toast'

import { DeclineSheet } from './DeclineSheet'

type Props = { membership: Membership; onDecided?: () => void }

export function ApprovalButtons({ membership, onDecided }: Props): ReactNode {
  const { t } = useTranslation()
  const [isDeclining, setIsDeclining] = useState(false)
  const { id, planId } = membership
  const approval = useMembershipMutation('approveMembership', {
    onSuccess() {
      onDecided?.()
      showSuccessToast(t('memberships.review.approved'))
    }
  })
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
      {isDeclining && (
        <DeclineSheet
          membership={membership}
          onDeclined={() => onDecided?.()}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </>
  )
}
