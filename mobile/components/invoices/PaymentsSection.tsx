import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { Payment } from '@oriel/contract/payments/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { PAYMENT_METHOD_ICONS, PAYMENT_STATUS_STYLES } from '@/constants/payments'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { getPaymentMethodLabel } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'

type Props = { invoice: InvoiceDetail }

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { id: paymentId, method, status, amountCents, refundDueCents, at } = payment
  return (
    <ListRow
      icon={PAYMENT_METHOD_ICONS[method]}
      tone={PAYMENT_STATUS_STYLES[status].tone}
      title={joinDetails(
        formatter.formatMoney(amountCents),
        status !== 'captured' && t(`payments.status.${status}`)
      )}
      subtitle={joinDetails(
        getPaymentMethodLabel(t, payment),
        formatter.formatDay(formatter.getDate(at)),
        refundDueCents > 0 &&
          t('invoices.detail.refundDue', { amount: formatter.formatMoney(refundDueCents) })
      )}
      onPress={() => navigation.navigate('Receipt', { paymentId })}
    />
  )
}

function isReversible({ method, status, refundedCents }: Payment): boolean {
  return method === 'transfer' && status === 'captured' && refundedCents === 0
}

/** A card attempt in which no card was entered is not listed. */
function isListed({ method, status }: Payment): boolean {
  return method === 'transfer' || (status !== 'pending' && status !== 'cancelled')
}

export function PaymentsSection({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isManagement = useAccessRole() === 'management'
  const [transfer, setTransfer] = useState<Payment>()
  const reversal = useBillingMutation('reverseTransfer', {
    onSuccess: () => setTransfer(undefined)
  })
  const payments = invoice.payments.filter(isListed)
  if (payments.length === 0) return null
  return (
    <Section title={t('invoices.detail.payments')}>
      <RowGroup>
        {payments.map((payment) => (
          <View key={payment.id} className="flex-row items-center gap-1">
            <View className="flex-1">
              <PaymentRow payment={payment} />
            </View>
            {isManagement && isReversible(payment) && (
              <IconButton
                icon="arrow-undo-outline"
                color="muted"
                label={t('invoices.transfer.reverse')}
                onPress={() => setTransfer(payment)}
              />
            )}
          </View>
        ))}
      </RowGroup>
      {transfer && (
        <ConfirmSheet
          title={t('invoices.transfer.reverseTitle')}
          body={t('invoices.transfer.reverseBody', {
            amount: formatter.formatMoney(transfer.amountCents)
          })}
          confirmLabel={t('invoices.transfer.reverse')}
          isLoading={reversal.isPending}
          onConfirm={() => reversal.mutate({ params: { id: invoice.id, paymentId: transfer.id } })}
          onClose={() => setTransfer(undefined)}
        />
      )}
    </Section>
  )
}
