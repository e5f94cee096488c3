import type { Membership } from '@oriel/contract/memberships/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { Sheet } from '@/components/common/Sheet'
import { useMembershipMutation } from '@/hooks/memberships'
import { useAccessRole } from '@/hooks/session'

import { ApprovalButtons } from './ApprovalButtons'
import { MembershipDetails } from './MembershipDetails'

type Props = {
  membership: Membership
  /** Shows the review in a sheet. Without it, the review is a detail pane. */
  onClose?: () => void
}

function RevocationButton({ membership: { id, endReason } }: Props): ReactNode {
  const { t } = useTranslation()
  const revocation = useMembershipMutation('setMembershipRevoked')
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

/** A membership's details, with the decisions that an admin or management can take. */
export function MembershipReview({ membership, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const isAdmin = useAccessRole() === 'admin'
  const { status, endReason } = membership

  function renderFooter(): ReactNode {
    if (status === 'pending') {
      return isAdmin && <ApprovalButtons membership={membership} onDecided={onClose} />
    }
    if (status === 'ended' || endReason === 'cancelled') return undefined
    return <RevocationButton membership={membership} />
  }

  const frameProps = {
    title: t('memberships.review.title'),
    footer: renderFooter(),
    children: <MembershipDetails membership={membership} />
  }
  return onClose ? (
    <Sheet {...frameProps} onClose={onClose} />
  ) : (
    <Screen {...frameProps} variant="pane" />
  )
}
