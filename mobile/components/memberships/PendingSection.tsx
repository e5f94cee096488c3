import type { Membership } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { useMembershipMutation } from '@/hooks/memberships'
import { useAccessRole } from '@/hooks/session'
import { showSuccessToast } from '@/lib/toast'

type Props = { membership: Membership; onEditRequest: () => void }

export function PendingSection({ membership, onEditRequest }: Props): ReactNode {
  const { t } = useTranslation()
  const { id, planId, billing } = membership
  const canApprove = useAccessRole() === 'admin' && billing === 'invoice'
  const [isConfirming, setIsConfirming] = useState(false)
  const approval = useMembershipMutation('approveMembership')
  const withdrawal = useMembershipMutation('withdrawMembership', {
    onSuccess: () => showSuccessToast(t('memberships.pending.withdrawn'))
  })
  return (
    <Section title={t('memberships.pending.title')}>
      <RowGroup>
        {canApprove && (
          <ListRow
            icon="checkmark-circle-outline"
            tone="good"
            title={t('memberships.pending.approveOwn')}
            onPress={() => approval.mutate({ params: { id }, query: { planId } })}
          />
        )}
        <ListRow
          icon="create-outline"
          title={t('memberships.pending.edit')}
          onPress={onEditRequest}
        />
        <ListRow
          icon="close-circle-outline"
          title={t('memberships.pending.withdraw')}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title={t('memberships.pending.withdrawTitle')}
          body={t('memberships.pending.withdrawBody')}
          confirmLabel={t('memberships.pending.withdraw')}
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate({ params: { id } })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  )
}
