import type { Charge } from '@oriel/contract/invoices/charges'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ListRow } from '@/components/common/ListRow'
import { Text } from '@/components/common/Text'
import { CHARGE_KIND_ICONS } from '@/constants/invoices'
import { useIsCompactLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { formatVatRate } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'

type Props = { charge: Charge; onEdit: () => void }

export function ChargeRow({ charge, onEdit }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const hasIcon = !useIsCompactLayout()
  const { kind, endDate, isInvoiced } = charge

  function getSubtitle(): string {
    const date = formatter.formatFullDate(charge.startDate)
    if (kind === 'one_off') {
      return joinDetails(date, t(`invoices.charges.${isInvoiced ? 'invoiced' : 'notInvoiced'}`))
    }
    if (endDate) return `${date} – ${formatter.formatFullDate(endDate)}`
    return t('invoices.charges.from', { date })
  }

  return (
    <ListRow
      icon={hasIcon ? CHARGE_KIND_ICONS[kind] : undefined}
      title={charge.description}
      subtitle={getSubtitle()}
      onPress={isInvoiced ? undefined : onEdit}
      trailing={
        <View className="items-end">
          <Text variant="strong">{formatter.formatMoney(charge.netCents)}</Text>
          <Text variant="small" color="muted">
            {t('invoices.charges.plusVat', {
              rate: formatVatRate(t, formatter, charge.vatBasisPoints)
            })}
          </Text>
        </View>
      }
    />
  )
}
