import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/common/EmptyState'
import { ListRow } from '@/components/common/ListRow'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { useBillingAccounts } from '@/hooks/invoiceBilling'
import { useAppNavigation } from '@/hooks/navigation'
import { useFormatter } from '@/hooks/tower'
import { filterQuery, matchesSearch } from '@/lib/search'
import { joinDetails } from '@/lib/text'

export default function BillingAccountsScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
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
        empty={
          <EmptyState
            icon="business-outline"
            title={t('invoices.charges.noCompaniesTitle')}
            body={t('invoices.charges.noCompaniesBody')}
          />
        }
        renderItem={({ id, name, monthlyNetCents, hasBillingDetails, isArchived }) => (
          <ListRow
            icon={hasBillingDetails ? 'business-outline' : 'alert-circle-outline'}
            tone={hasBillingDetails ? 'neutral' : 'warn'}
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
            onPress={() => navigation.navigate('CompanyCharges', { companyId: id })}
          />
        )}
      />
    </Screen>
  )
}
