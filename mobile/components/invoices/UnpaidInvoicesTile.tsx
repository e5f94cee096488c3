import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatTile } from '@/components/common/StatTile'
import { useInvoiceSummary } from '@/hooks/invoices'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { formatUrgency } from '@/lib/invoiceText'

function AdminTile(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const summary = useInvoiceSummary().data
  return (
    <StatTile
      value={summary?.unpaidCount}
      label={t('invoices.tile.label', { count: summary?.unpaidCount ?? 0 })}
      detail={summary && (formatUrgency(t, formatter, summary) ?? t('invoices.summary.settled'))}
      onPress={() => navigation.navigate('Invoices')}
    />
  )
}

export function UnpaidInvoicesTile(): ReactNode {
  return useAccessRole() === 'admin' ? <AdminTile /> : null
}
