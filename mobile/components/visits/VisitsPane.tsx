import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DEFAULT_LIST_SCOPE, ListScopeChips } from '@/components/bookingsTab/ListScopeChips'
import { ListWithPreview } from '@/components/bookingsTab/ListWithPreview'
import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { EmptyState } from '@/components/common/EmptyState'
import { InsetDivider } from '@/components/common/InsetDivider'
import { ListRow } from '@/components/common/ListRow'
import { SelectableRow } from '@/components/common/SelectableRow'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { VISIT_ICON } from '@/constants/visits'
import { usePreviewSelection } from '@/hooks/rooms/bookingsTab'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { useOpenVisit, useVisits } from '@/hooks/visits/visits'

import { PassPreview } from './PassPreview'
import { TenantVisitRow } from './TenantVisitRow'

export function VisitsPane(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const user = useCurrentUser()
  const [scope, setScope] = useState(DEFAULT_LIST_SCOPE)
  const { period, isCompanyWide } = scope
  const visits = useVisits({
    view: period,
    date: formatter.today,
    userId: isCompanyWide ? undefined : user.id
  })
  const { selectedItem, selectItem } = usePreviewSelection(visits.data, useOpenVisit())

  function renderVisit(visit: Visit, index: number): ReactElement {
    return (
      <View>
        {visit.date === visits.data?.[index - 1]?.date ? (
          <InsetDivider />
        ) : (
          <Text role="heading" aria-level={2} variant="section" className="px-5 pb-1 pt-3">
            {formatter.formatDay(visit.date)}
          </Text>
        )}
        <SelectableRow isSelected={visit === selectedItem}>
          <TenantVisitRow visit={visit} isPast={period === 'past'} onPress={selectItem} />
        </SelectableRow>
      </View>
    )
  }

  return (
    <ListWithPreview
      toolbar={
        <>
          <Card className="!py-1" onPress={() => navigation.navigate('InviteVisitor')}>
            <ListRow
              leading={<Avatar icon="add" size={44} />}
              title={t('visits.invite.title')}
              subtitle={t('visits.invite.subtitle')}
            />
          </Card>
          <ListScopeChips value={scope} onChange={setScope} />
        </>
      }
      selectedItem={selectedItem}
      renderPreview={(visit) => <PassPreview visit={visit} />}>
      <VirtualList
        key={period}
        query={visits}
        isPadded={false}
        separator={null}
        renderItem={renderVisit}
        empty={
          <EmptyState
            icon={VISIT_ICON}
            title={t(`visits.list.${period}.emptyTitle`)}
            body={t(`visits.list.${period}.emptyBody`)}
          />
        }
      />
    </ListWithPreview>
  )
}
