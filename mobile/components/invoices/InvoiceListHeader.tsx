import { INVOICE_VIEWS, type InvoiceView } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { useInvoiceSummary } from '@/hooks/invoices'
import { useAccessRole } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { formatUrgency } from '@/lib/invoiceText'
import { joinDetails } from '@/lib/text'

import { AmountCard } from './AmountCard'
import { BillingShortcuts } from './BillingShortcuts'

type Props = { view: InvoiceView; onChangeView: (view: InvoiceView) => void; showsSummary: boolean }

function OutstandingCard(): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isWide = useIsWideLayout()
  const summary = useInvoiceSummary().data
  let detail = t(summary ? 'invoices.summary.settled' : 'common.loading')
  if (summary && summary.unpaidCount > 0) {
    const count = t('invoices.summary.count', { count: summary.unpaidCount })
    detail = joinDetails(count, formatUrgency(t, formatter, summary))
  }
  return (
    <AmountCard
      label={t('invoices.summary.outstanding')}
      cents={summary?.outstandingCents}
      detail={detail}
      variant={isWide ? 'outline' : 'hero'}
    />
  )
}

export function InvoiceListHeader({ view, onChangeView, showsSummary }: Props): ReactNode {
  const { t } = useTranslation()
  const isManagement = useAccessRole() === 'management'
  return (
    <View className="gap-2.5 px-5">
      {showsSummary && <OutstandingCard />}
      {showsSummary && isManagement && <BillingShortcuts />}
      <ChipRow>
        {INVOICE_VIEWS.filter((name) => isManagement || name !== 'overdue').map((name) => (
          <Chip
            key={name}
            label={t(`invoices.views.${name}`)}
            isSelected={name === view}
            onPress={() => onChangeView(name)}
          />
        ))}
      </ChipRow>
    </View>
  )
}
