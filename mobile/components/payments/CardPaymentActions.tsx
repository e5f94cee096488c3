import { isLivePayment } from '@oriel/contract/payments/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { OfflineCallout } from '@/components/common/OfflineCallout'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import type { CardPayment } from '@/hooks/cardPayment'
import { useIsOffline } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

import { CheckoutSheet } from './CheckoutSheet'

type Props = { cardPayment: CardPayment; amountCents: number }

function AttemptCallout({ payment, setSheet }: CardPayment): ReactNode {
  const { t } = useTranslation()
  if (payment?.status === 'declined') return <Callout tone="bad" text={t('payments.declined')} />
  if (!payment || !isLivePayment(payment)) return null
  const action = { label: t('payments.unfinished.open'), onPress: () => setSheet('unfinished') }
  return (
    <Callout
      tone="info"
      icon="time-outline"
      text={t(payment.checkoutUrl ? 'payments.unfinished.hint' : 'payments.processing')}
      action={payment.checkoutUrl ? action : undefined}
    />
  )
}

function PaymentSheet({ payment, sheet, setSheet, cancel, isCancelling }: CardPayment): ReactNode {
  const { t } = useTranslation()
  if (!sheet || !payment?.checkoutUrl) return null
  if (sheet === 'checkout') {
    return <CheckoutSheet url={payment.checkoutUrl} onClose={() => setSheet('unfinished')} />
  }
  return (
    <Sheet
      title={t('payments.unfinished.title')}
      onClose={() => setSheet(undefined)}
      footer={
        <>
          <Button
            label={t('payments.unfinished.resume')}
            icon="card-outline"
            disabled={isCancelling}
            onPress={() => setSheet('checkout')}
          />
          <Button
            label={t('payments.unfinished.cancel')}
            variant="destructive"
            isLoading={isCancelling}
            onPress={cancel}
          />
        </>
      }>
      <Text color="muted">{t('payments.unfinished.body')}</Text>
    </Sheet>
  )
}

/** A screen's footer: Pay, the state of the latest attempt, and the provider's page. */
export function CardPaymentActions({ cardPayment, amountCents }: Props): ReactNode {
  const { t } = useTranslation()
  const amount = useFormatter().formatMoney(amountCents)
  const isOffline = useIsOffline()
  const { payment, isStarting, pay } = cardPayment
  return (
    <>
      {isOffline ? (
        <OfflineCallout text={t('payments.needsConnection')} />
      ) : (
        <>
          {!isStarting && <AttemptCallout {...cardPayment} />}
          <Button
            label={
              payment?.status === 'declined' ? t('payments.retry') : t('payments.pay', { amount })
            }
            icon="card-outline"
            isLoading={isStarting}
            disabled={payment && isLivePayment(payment)}
            onPress={pay}
          />
        </>
      )}
      <PaymentSheet {...cardPayment} />
    </>
  )
}
