import type { InvoiceSummary } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { StatTile } from '@/components/common/StatTile'
import { useInvoiceSummary } from '@/hooks/invoices'
import { useAppNavigation } from '@/hooks/navigation'
import { useAccessRole } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { formatShortDate } from '@/lib/invoiceText'

function AdminTile(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const summary = useInvoiceSummary().data

  function getDetail({ overdueCents, earliestDueDate }: InvoiceSummary): string {
    if (!earliestDueDate) return t('invoices.summary.settled')
    if (overdueCents > 0) {
      return t('invoices.summary.overdue', { amount: formatter.formatMoney(overdueCents) })
    }
    return t('invoices.tile.due', { date: formatShortDate(formatter, earliestDueDate) })
  }

  return (
    <StatTile
      value={summary?.unpaidCount}
      label={t('invoices.tile.label', { count: summary?.unpaidCount ?? 0 })}
      detail={summary && getDetail(summary)}
      onPress={() => navigation.navigate('Invoices')}
    />
  )
}

export function UnpaidInvoicesTile(): ReactNode {
  return useAccessRole() === 'admin' ? <AdminTile /> : null
}
