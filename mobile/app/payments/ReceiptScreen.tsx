import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { ReceiptCard } from '@/components/payments/ReceiptCard'
import { ReverseTransferButton } from '@/components/payments/ReverseTransferButton'
import { useAppNavigation } from '@/hooks/navigation'
import { usePayment, useReceiptExport } from '@/hooks/payments'
import { useFormatter } from '@/hooks/tower'

type Props = { paymentId: string }

export default function ReceiptScreen({ paymentId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const query = usePayment(paymentId)
  const receiptExport = useReceiptExport()
  const title = t('payments.receipt.title')
  return (
    <Screen
      title={title}
      query={query}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <QueryView query={query} skeleton={<Skeleton hasHero rowCount={2} />}>
        {(payment) => (
          <>
            <ReceiptCard payment={payment} />
            {payment.status === 'captured' && (
              <Button
                label={t('payments.receipt.download')}
                icon="download-outline"
                variant="secondary"
                isLoading={receiptExport.isPending}
                onPress={() =>
                  receiptExport.mutate({
                    input: { params: { id: paymentId } },
                    name: `${title}-${formatter.getDate(payment.at)}.pdf`,
                    mimeType: 'application/pdf'
                  })
                }
              />
            )}
            <ReverseTransferButton payment={payment} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
