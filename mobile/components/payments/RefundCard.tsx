import type { Payment } from '@oriel/contract/payments/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Card } from '@/components/common/Card'
import { Divider } from '@/components/common/Divider'
import { ListRow } from '@/components/common/ListRow'
import { ValueRow } from '@/components/common/ValueRow'
import { PAYMENT_METHOD_ICONS } from '@/constants/payments'
import { useFormatter } from '@/hooks/tower'
import { getPaymentMethodLabel } from '@/lib/invoiceText'

type Props = { payment: Payment; onRecord: () => void }

export function RefundCard({ payment, onRecord }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  return (
    <Card className="mb-3 gap-3 !pt-1.5">
      <ListRow
        icon={PAYMENT_METHOD_ICONS[payment.method]}
        tone="warn"
        title={payment.debtorName}
        subtitle={payment.description}
      />
      <ValueRow
        label={t('common.date')}
        value={formatter.formatFullDate(formatter.getDate(payment.at))}
      />
      <ValueRow
        label={getPaymentMethodLabel(t, payment)}
        value={formatter.formatMoney(payment.amountCents)}
      />
      <Divider />
      <ValueRow
        isTotal
        label={t('payments.refunds.amount')}
        value={formatter.formatMoney(payment.refundDueCents)}
      />
      <Button label={t('payments.refunds.record')} variant="secondary" onPress={onRecord} />
    </Card>
  )
}
