import { calculateTotals } from '@oriel/contract/invoices/rules'
import type { InvoiceLine } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { Divider } from '@/components/common/Divider'
import { Section } from '@/components/common/Section'
import { Text } from '@/components/common/Text'
import { ValueRow } from '@/components/common/ValueRow'
import { useFormatter } from '@/hooks/tower'
import { formatShortDate, formatVatRate } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'

type Props = { lines: InvoiceLine[] }

function LineRow({
  description,
  startDate,
  endDate,
  netCents,
  grossCents
}: InvoiceLine): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const dates = [...new Set([startDate, endDate])].map((date) => formatShortDate(formatter, date))
  return (
    <View className="flex-row gap-4">
      <View className="flex-1">
        <Text variant="strong">{description}</Text>
        <Text variant="small" color="muted">
          {joinDetails(
            dates.join(' – '),
            grossCents !== null &&
              t('invoices.detail.includingVat', { amount: formatter.formatMoney(grossCents) })
          )}
        </Text>
      </View>
      <Text>{formatter.formatMoney(netCents)}</Text>
    </View>
  )
}

export function LinesSection({ lines }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  if (lines.length === 0) return null
  const { netCents, vatTotals, amountCents } = calculateTotals(lines)
  return (
    <Section title={t('invoices.detail.lines')}>
      <Card className="gap-3">
        {lines.map((line, index) => (
          <LineRow key={index} {...line} />
        ))}
        <Divider />
        <ValueRow label={t('invoices.detail.net')} value={formatter.formatMoney(netCents)} />
        {vatTotals.map(({ vatBasisPoints, vatCents }) => (
          <ValueRow
            key={vatBasisPoints}
            label={t('invoices.detail.vat', { rate: formatVatRate(t, formatter, vatBasisPoints) })}
            value={formatter.formatMoney(vatCents)}
          />
        ))}
        <ValueRow
          isTotal
          label={t('invoices.detail.total')}
          value={formatter.formatMoney(amountCents)}
        />
      </Card>
    </Section>
  )
}
