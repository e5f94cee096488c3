import type { Membership } from '@oriel/contract/memberships/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ScreenLoader } from '@/components/common/ScreenLoader'
import { Skeleton } from '@/components/common/Skeleton'
import { JoinView } from '@/components/memberships/JoinView'
import { MembershipView } from '@/components/memberships/MembershipView'
import { useMembershipCardPayment } from '@/hooks/membershipCard'
import { useMembershipOverview } from '@/hooks/memberships'
import { useStorePurchase } from '@/hooks/membershipStore'

type Props = { facility?: string }

export default function MembershipScreen({ facility }: Props): ReactNode {
  const { t } = useTranslation()
  const query = useMembershipOverview()
  const cardPayment = useMembershipCardPayment(query.data?.membership)
  const storePurchase = useStorePurchase()
  const [isEditingRequest, setIsEditingRequest] = useState(false)

  function handleJoined({ id, planId, billing }: Membership): void {
    setIsEditingRequest(false)
    if (billing === 'card') cardPayment.pay()
    if (billing === 'store') storePurchase.mutate({ membershipId: id, planId })
  }

  return (
    <ScreenLoader
      query={query}
      skeleton={<Skeleton hasHero />}
      title={t('memberships.title')}
      width="wide">
      {(overview) => {
        const { membership } = overview
        const isChoosingPlan =
          !membership ||
          membership.status === 'ended' ||
          (membership.status === 'pending' && isEditingRequest)
        return isChoosingPlan ? (
          <JoinView
            overview={overview}
            facility={facility}
            onJoined={handleJoined}
            onCancel={() => setIsEditingRequest(false)}
          />
        ) : (
          <MembershipView
            query={query}
            membership={membership}
            cardPayment={cardPayment}
            storePurchase={storePurchase}
            onEditRequest={() => setIsEditingRequest(true)}
          />
        )
      }}
    </ScreenLoader>
  )
}
