import type { Payment } from '@oriel/contract/payments/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Callout } from '@/components/common/Callout'
import { Card } from '@/components/common/Card'
import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { ValueRow } from '@/components/common/ValueRow'
import { PAYMENT_STATUS_STYLES } from '@/constants/payments'
import { TONE_STYLES } from '@/constants/theme'
import { useFormatter, useTower } from '@/hooks/tower'
import { getPaymentMethodLabel } from '@/lib/invoiceText'

type Props = { payment: Payment }

export function ReceiptCard({ payment }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const tower = useTower()
  const { tone, icon } = PAYMENT_STATUS_STYLES[payment.status]
  const { background, color } = TONE_STYLES[tone]
  const date = formatter.formatFullDate(formatter.getDate(payment.at))
  return (
    <>
      <View className="items-center gap-1 pb-2 pt-6">
        <View
          className={`mb-3 h-[72px] w-[72px] items-center justify-center rounded-full ${background}`}>
          <Icon name={icon} size={36} color={color} />
        </View>
        <Text role="heading" aria-level={2} variant="bar" className="text-center">
          {t(`payments.receipt.headings.${payment.status}`)}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.2} className="text-center">
          {formatter.formatMoney(payment.amountCents)}
        </Text>
        <Text color="muted" className="text-center">
          {payment.description}
        </Text>
      </View>
      {payment.refundDueCents > 0 && (
        <Callout
          tone="info"
          icon="return-down-back-outline"
          text={t('payments.receipt.refundDue', {
            amount: formatter.formatMoney(payment.refundDueCents)
          })}
        />
      )}
      <Card className="gap-3">
        <ValueRow
          label={t('common.date')}
          value={payment.method === 'card' ? `${date}, ${formatter.formatTime(payment.at)}` : date}
        />
        <ValueRow label={t('payments.receipt.from')} value={payment.debtorName} />
        <ValueRow label={t('payments.receipt.to')} value={tower.name} />
        <ValueRow label={t('payments.receipt.method')} value={getPaymentMethodLabel(t, payment)} />
        {payment.refundedCents > 0 && (
          <ValueRow
            label={t('payments.receipt.refunded')}
            value={formatter.formatMoney(payment.refundedCents)}
          />
        )}
      </Card>
      {payment.reference !== '' && (
        <Text selectable variant="small" color="muted" className="text-center">
          {`${t('payments.receipt.reference')}: ${payment.reference}`}
        </Text>
      )}
    </>
  )
}
