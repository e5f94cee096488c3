import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { EmptyState } from '@/components/common/EmptyState'
import { IconTile } from '@/components/common/IconTile'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { SelectableRow } from '@/components/common/SelectableRow'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { useBillingAccounts } from '@/hooks/invoiceBilling'
import { useFormatter } from '@/hooks/tower'
import { filterQuery, matchesSearch } from '@/lib/search'
import { joinDetails } from '@/lib/text'

type Props = { selectedId?: string; onSelect: (companyId: string) => void }

export function BillingAccountListPane({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const [searchText, setSearchText] = useState('')
  const accounts = filterQuery(useBillingAccounts(), ({ name }) =>
    matchesSearch([name], searchText)
  )
  return (
    <Screen
      title={t('invoices.charges.title')}
      subtitle={t('invoices.charges.subtitle')}
      query={accounts}
      scrolls={false}
      toolbar={
        <SearchField
          label={t('invoices.charges.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }>
      <VirtualList
        query={accounts}
        isPadded={false}
        empty={
          <EmptyState
            icon="business-outline"
            title={t('invoices.charges.noCompaniesTitle')}
            body={t('invoices.charges.noCompaniesBody')}
          />
        }
        renderItem={({ id, name, monthlyNetCents, hasBillingDetails, isArchived }) => (
          <SelectableRow isSelected={id === selectedId}>
            <ListRow
              leading={
                hasBillingDetails ? (
                  <Avatar name={name} size={44} />
                ) : (
                  <IconTile icon="alert-circle-outline" tone="warn" />
                )
              }
              title={name}
              subtitle={joinDetails(
                isArchived && t('invoices.charges.movedOut'),
                !hasBillingDetails && t('invoices.charges.detailsMissing')
              )}
              trailing={
                <Text color={monthlyNetCents > 0 ? 'text' : 'muted'}>
                  {formatter.formatMoney(monthlyNetCents)}
                </Text>
              }
              onPress={() => onSelect(id)}
            />
          </SelectableRow>
        )}
      />
    </Screen>
  )
}
