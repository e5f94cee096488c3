import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { useMembershipReceipts } from '@/hooks/memberships'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { formatMonth } from '@/lib/invoiceText'

export default function MembershipReceiptsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const query = useMembershipReceipts()
  return (
    <Screen
      title={t('memberships.receipts.title')}
      subtitle={t('memberships.title')}
      query={query}
      scrolls={false}>
      <VirtualList
        query={query}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('memberships.receipts.emptyTitle')}
            body={t('memberships.receipts.emptyBody')}
          />
        }
        renderItem={({ paymentId, periodStart, planName, amountCents }) => (
          <ListRow
            icon="receipt-outline"
            title={formatMonth(formatter, periodStart)}
            subtitle={planName}
            trailing={<Text variant="strong">{formatter.formatMoney(amountCents)}</Text>}
            onPress={() => paymentId && navigation.navigate('Receipt', { paymentId })}
          />
        )}
      />
    </Screen>
  )
}
