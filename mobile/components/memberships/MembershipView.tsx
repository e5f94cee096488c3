import type { OwnMembership } from '@oriel/contract/memberships/schemas'
import { isLivePayment } from '@oriel/contract/payments/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Columns } from '@/components/common/Columns'
import type { QueryState } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { CardPaymentActions } from '@/components/payments/CardPaymentActions'
import type { CardPayment } from '@/hooks/cardPayment'
import type { StorePurchase } from '@/hooks/membershipStore'
import { useRuntime } from '@/hooks/runtime'

import { ChangeSection } from './ChangeSection'
import { FacilitiesSection } from './FacilitiesSection'
import { MembershipPass } from './MembershipPass'
import { PaymentCallout } from './PaymentCallout'
import { PendingSection } from './PendingSection'
import { ReceiptsButton } from './ReceiptsButton'
import { ScheduledChangeCallout } from './ScheduledChangeCallout'
import { StorePurchaseActions } from './StorePurchaseActions'

type Props = {
  query: QueryState
  membership: OwnMembership
  cardPayment: CardPayment
  storePurchase: StorePurchase
  onEditRequest: () => void
}

/** A membership that is pending, active or paused. */
export function MembershipView({
  query,
  membership,
  cardPayment,
  storePurchase,
  onEditRequest
}: Props): ReactNode {
  const { t } = useTranslation()
  const { storeBilling } = useRuntime().services
  const { status, billing, paymentDue, pauseReason } = membership
  // The server refuses to change or withdraw a request during a card payment.
  const isPaying = cardPayment.payment !== undefined && isLivePayment(cardPayment.payment)

  function renderFooter(): ReactNode {
    if (paymentDue) {
      return <CardPaymentActions cardPayment={cardPayment} amountCents={paymentDue.amountCents} />
    }
    const isUnpaid = status === 'pending' || pauseReason === 'unpaid'
    if (billing !== 'store' || !storeBilling || !isUnpaid) return undefined
    return <StorePurchaseActions membership={membership} storePurchase={storePurchase} />
  }

  return (
    <Screen
      title={t('memberships.title')}
      width="wide"
      query={query}
      actions={<ReceiptsButton />}
      footer={renderFooter()}>
      <PaymentCallout membership={membership} storeOutcome={storePurchase.data} />
      <Columns
        first={<MembershipPass membership={membership} />}
        second={
          status === 'pending' ? (
            !isPaying && <PendingSection membership={membership} onEditRequest={onEditRequest} />
          ) : (
            <>
              <ScheduledChangeCallout membership={membership} storePurchase={storePurchase} />
              {status === 'active' && <FacilitiesSection facilities={membership.facilities} />}
              <ChangeSection membership={membership} storePurchase={storePurchase} />
            </>
          )
        }
      />
    </Screen>
  )
}
