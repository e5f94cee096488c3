import type { Payment } from '@oriel/contract/payments/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'

type Props = { payment: Payment }

/** Rendered only for management, and only for a recorded transfer of which nothing was refunded. */
export function ReverseTransferButton({ payment }: Props): ReactNode {
  const { t } = useTranslation()
  const amount = useFormatter().formatMoney(payment.amountCents)
  const isManagement = useAccessRole() === 'management'
  const [isConfirming, setIsConfirming] = useState(false)
  const closeSheet = (): void => setIsConfirming(false)
  const reversal = useBillingMutation('reverseTransfer', { onSuccess: closeSheet })
  const { id: paymentId, invoiceId, method, status, refundedCents } = payment
  const isReversible = method === 'transfer' && status === 'captured' && refundedCents === 0
  if (!isManagement || !isReversible || !invoiceId) return null

  return (
    <>
      <Button
        label={t('invoices.transfer.reverse')}
        variant="destructiveLink"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('invoices.transfer.reverseTitle')}
          body={t('invoices.transfer.reverseBody', { amount })}
          confirmLabel={t('invoices.transfer.reverse')}
          isLoading={reversal.isPending}
          onConfirm={() => reversal.mutate({ params: { id: invoiceId, paymentId } })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
