import { addMonths, getLatestBillableMonth } from '@oriel/contract/invoices/rules'
import type { Invoice } from '@oriel/contract/invoices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import type { QueryState } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { useBillingMutation } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { formatMonth } from '@/lib/invoiceText'
import { sumAmountCents } from '@/lib/invoiceTotals'
import { showSuccessToast } from '@/lib/toast'

import { AmountCard } from './AmountCard'
import { InvoiceRow } from './InvoiceRow'
import type { InvoiceSelection } from './InvoiceSplitView'
import { IssueDraftsButton } from './IssueDraftsButton'

type Props = InvoiceSelection & { month: string; query: QueryState<Invoice[]> }

function MonthStepper({ month }: { month: string }): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  return (
    <View className="flex-row items-center rounded-2xl bg-soft">
      <IconButton
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => navigation.setParams({ month: addMonths(month, -1) })}
      />
      <Text variant="section" className="flex-1 text-center">
        {formatMonth(formatter, month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={month >= getLatestBillableMonth(formatter.today)}
        onPress={() => navigation.setParams({ month: addMonths(month, 1) })}
      />
    </View>
  )
}

export function DraftListPane({ month, query, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const monthName = formatMonth(useFormatter(), month)
  const isWide = useIsWideLayout()
  const drafts = query.data ?? []
  const count = drafts.length
  const discard = useBillingMutation('discardDrafts')
  const run = useBillingMutation('runBilling')

  // A run that changes no row still needs a visible result.
  function showRunResult({ draftCount }: { draftCount: number }): void {
    if (draftCount === 0) showSuccessToast(t('invoices.run.nothingToBill', { month: monthName }))
    else if (count > 0) showSuccessToast(t('invoices.run.refreshed'))
  }

  const startRun = (): void => run.mutate({ body: { month } }, { onSuccess: showRunResult })

  const header = (
    <View className="gap-2.5 px-5 pb-1 pt-0.5">
      <AmountCard
        label={t('invoices.run.toIssue')}
        cents={sumAmountCents(drafts)}
        detail={t('invoices.run.draftCount', { count })}
        variant={isWide ? 'outline' : 'hero'}
      />
      <ChipRow>
        <Chip
          icon="refresh-outline"
          label={t('invoices.run.refresh')}
          isLoading={run.isPending}
          onPress={startRun}
        />
        <Chip
          icon="trash-outline"
          label={t('invoices.run.discard', { count })}
          isLoading={discard.isPending}
          onPress={() => discard.mutate({ query: { month } })}
        />
      </ChipRow>
    </View>
  )

  return (
    <Screen
      title={t('invoices.run.title')}
      query={query}
      scrolls={false}
      toolbar={<MonthStepper month={month} />}
      footer={
        count > 0 ? (
          <IssueDraftsButton drafts={drafts} />
        ) : (
          <Button label={t('invoices.run.create')} isLoading={run.isPending} onPress={startRun} />
        )
      }>
      <VirtualList
        query={query}
        header={count > 0 ? header : undefined}
        isPadded={false}
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('invoices.run.emptyTitle', { month: monthName })}
            body={t('invoices.run.emptyBody')}
          />
        }
        renderItem={(draft) => (
          <InvoiceRow
            invoice={draft}
            title={draft.companyName}
            isSelected={draft.id === selectedId}
            onPress={() => onSelect(draft.id)}
          />
        )}
      />
    </Screen>
  )
}
