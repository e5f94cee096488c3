import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { useScheduledChangeText } from '@/hooks/membershipChangeText'
import { useMembershipMutation } from '@/hooks/memberships'
import type { StorePurchase } from '@/hooks/membershipStore'

type Props = { membership: Membership; storePurchase: StorePurchase }

export function ScheduledChangeCallout({ membership, storePurchase }: Props): ReactNode {
  const { t } = useTranslation()
  const text = useScheduledChangeText(membership)
  const undo = useMembershipMutation('undoMembershipChange')
  const { id, planId, billing, scheduledChange, endReason } = membership
  if (!text) return null
  if (endReason === 'revoked') {
    return (
      <Callout icon="calendar-outline" text={`${text} ${t('memberships.scheduled.revoked')}`} />
    )
  }

  function undoChange(): void {
    // The store already holds the other plan, so the subscription has to be changed back there.
    const isStorePlanChange = billing === 'store' && scheduledChange?.type === 'plan'
    if (isStorePlanChange) storePurchase.mutate({ membershipId: id, planId })
    else undo.mutate({ params: { id } })
  }

  return (
    <Callout
      tone="info"
      icon="calendar-outline"
      text={text}
      action={{ label: t('memberships.scheduled.undo'), onPress: undoChange }}
    />
  )
}
