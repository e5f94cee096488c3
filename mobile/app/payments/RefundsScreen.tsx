import type { Payment } from '@oriel/contract/payments/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { EmptyState } from '@/components/common/EmptyState'
import { Screen } from '@/components/common/Screen'
import { VirtualList } from '@/components/common/VirtualList'
import { RefundCard } from '@/components/payments/RefundCard'
import { useRecordRefund, useRefundsDue } from '@/hooks/payments'
import { useFormatter } from '@/hooks/tower'
import { showSuccessToast } from '@/lib/toast'

export default function RefundsScreen(): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const refunds = useRefundsDue()
  const [selected, setSelected] = useState<Payment>()
  const recordRefund = useRecordRefund({
    onSuccess() {
      setSelected(undefined)
      showSuccessToast(t('payments.refunds.recorded'))
    }
  })
  return (
    <Screen
      title={t('payments.refunds.title')}
      subtitle={t('payments.refunds.subtitle')}
      query={refunds}
      scrolls={false}>
      <VirtualList
        query={refunds}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title={t('payments.refunds.emptyTitle')}
            body={t('payments.refunds.emptyBody')}
          />
        }
        separator={null}
        renderItem={(payment) => (
          <RefundCard payment={payment} onRecord={() => setSelected(payment)} />
        )}
      />
      {selected && (
        <ConfirmSheet
          title={t('payments.refunds.confirmTitle', {
            amount: formatter.formatMoney(selected.refundDueCents)
          })}
          body={t(`payments.refunds.instructions.${selected.method}`, {
            name: selected.debtorName,
            reference: selected.reference
          })}
          confirmLabel={t('payments.refunds.confirm')}
          isDestructive={false}
          isLoading={recordRefund.isPending}
          onConfirm={() => recordRefund.mutate({ params: { id: selected.id } })}
          onClose={() => setSelected(undefined)}
        />
      )}
    </Screen>
  )
}
