import type { OwnMembership } from '@oriel/contract/memberships/schemas'
import { addDays } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import type { StorePurchase } from '@/hooks/membershipStore'
import { useFormatter } from '@/hooks/tower'

type Props = { membership: OwnMembership; storeOutcome: StorePurchase['data'] }

/** Says which card payment is due, or why a store purchase failed. */
export function PaymentCallout({ membership, storeOutcome }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { status, billing, paymentDue, lapseDate } = membership
  if (billing === 'store' && storeOutcome && storeOutcome !== 'purchased') {
    return <Callout tone="bad" text={t(`memberships.store.${storeOutcome}`)} />
  }
  if (!paymentDue) return null
  const amount = formatter.formatMoney(paymentDue.amountCents)
  if (status !== 'active' || !lapseDate) {
    const date = formatter.formatFullDate(paymentDue.periodEnd)
    return (
      <Callout
        tone="info"
        icon="card-outline"
        text={t('memberships.card.covers', { amount, date })}
      />
    )
  }
  return (
    <Callout
      icon="card-outline"
      text={t('memberships.card.due', {
        amount,
        month: formatter.formatDateParts(paymentDue.periodStart, { month: 'long' }),
        date: formatter.formatFullDate(addDays(lapseDate, -1))
      })}
    />
  )
}
