import type { InvoiceDetail } from '@oriel/contract/invoices/schemas'
import { getDaysBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { CrossFade } from '@/components/common/CrossFade'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { formatMonth } from '@/lib/invoiceText'

import { AmountCard } from './AmountCard'
import { InvoiceStatusBadge } from './InvoiceStatusBadge'

type Props = { invoice: InvoiceDetail }

export function InvoiceOverview({ invoice }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const { id: invoiceId, status, amountCents, balanceCents, dueDate, creditNote } = invoice

  function getDetail(): string {
    if (status === 'draft') return t('invoices.detail.notIssued')
    if (balanceCents === 0) {
      return t('invoices.detail.issuedOn', { date: formatter.formatFullDate(invoice.issueDate) })
    }
    const overdueDays = getDaysBetween(dueDate, formatter.today)
    const dueText =
      overdueDays > 0
        ? t('invoices.detail.overdueBy', { count: overdueDays })
        : t('invoices.detail.dueOn', { date: formatter.formatFullDate(dueDate) })
    if (balanceCents === amountCents) return dueText
    const balanceText = t('invoices.detail.balance', {
      amount: formatter.formatMoney(balanceCents)
    })
    return `${balanceText}\n${dueText}`
  }

  return (
    <>
      <AmountCard
        label={formatMonth(formatter, invoice.periodStart)}
        cents={amountCents}
        detail={getDetail()}
        badge={
          <CrossFade value={status}>
            <InvoiceStatusBadge status={status} />
          </CrossFade>
        }
      />
      {creditNote && (
        <Callout
          tone="neutral"
          icon="information-circle-outline"
          text={t('invoices.detail.credited', {
            ...creditNote,
            date: formatter.formatFullDate(creditNote.date)
          })}
          action={{
            label: t('invoices.detail.viewCreditNote'),
            onPress: () =>
              navigation.navigate('InvoiceDocument', { invoiceId, kind: 'credit_note' })
          }}
        />
      )}
    </>
  )
}
