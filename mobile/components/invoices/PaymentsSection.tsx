import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import type { Payment } from '@oriel/contract/payments/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/common/ListRow'
import { RowGroup } from '@/components/common/RowGroup'
import { Section } from '@/components/common/Section'
import { PAYMENT_METHOD_ICONS, PAYMENT_STATUS_STYLES } from '@/constants/payments'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { formatShortDate, getPaymentMethodLabel } from '@/lib/invoiceText'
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
        formatShortDate(formatter, formatter.getDate(at)),
        refundDueCents > 0 &&
          t('invoices.detail.refundDue', { amount: formatter.formatMoney(refundDueCents) })
      )}
      onPress={() => navigation.navigate('Receipt', { paymentId })}
    />
  )
}

/** A card attempt in which no card was entered is not listed. */
function isListed({ method, status }: Payment): boolean {
  return method === 'transfer' || (status !== 'pending' && status !== 'cancelled')
}

export function PaymentsSection({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const payments = invoice.payments.filter(isListed)
  if (payments.length === 0) return null
  return (
    <Section title={t('invoices.detail.payments')}>
      <RowGroup>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </Section>
  )
}
