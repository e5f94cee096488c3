import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { SearchField } from '@/components/common/SearchField'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useSearchTerm } from '@/hooks/search'
import { useFormatter } from '@/hooks/tower'
import { useOnSitePrint } from '@/hooks/visits/onSitePrint'
import { useVisitCounts, useVisits } from '@/hooks/visits/visits'

import { getPresenceAction, PresenceButton } from './PresenceButton'
import { VisitRow } from './VisitRow'

type Props = { selectedId?: string; onSelect: (visit: Visit) => void }

const VIEWS = [
  { name: 'day', countField: 'dayCount' },
  { name: 'due', countField: 'dueCount' },
  { name: 'on_site', countField: 'onSiteCount' }
] as const

export function ReceptionList({ selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const [view, setView] = useState<(typeof VIEWS)[number]['name']>('day')
  const [searchText, setSearchText] = useState('')
  const search = useSearchTerm(searchText) || undefined
  const visits = useVisits({ view, date: formatter.today, search })
  const counts = useVisitCounts().data
  const print = useOnSitePrint()

  function renderVisit(visit: Visit): ReactElement {
    const action = getPresenceAction(visit, formatter.today)
    return (
      <View className={`px-5 ${visit.id === selectedId ? 'bg-soft' : 'bg-page'}`}>
        <VisitRow
          visit={visit}
          hasAvatar={false}
          showsDate={visit.date !== formatter.today}
          onPress={onSelect}
          action={
            action && <PresenceButton visit={visit} action={action} variant="secondary" isCompact />
          }
        />
      </View>
    )
  }

  return (
    <Screen
      title={t('visits.reception.title')}
      subtitle={formatter.formatDate(formatter.today)}
      query={visits}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon="print-outline"
            label={t('visits.reception.print')}
            disabled={print.isPending}
            onPress={print.mutate}
          />
          <IconButton
            icon="scan-outline"
            label={t('visits.scanner.open')}
            isFilled
            onPress={() => navigation.navigate('Scanner', undefined, { pop: true })}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            label={t('visits.reception.search')}
            value={searchText}
            onChange={setSearchText}
          />
          <ChipRow>
            {VIEWS.map(({ name, countField }) => (
              <Chip
                key={name}
                label={`${t(`visits.reception.views.${name}`)} ${counts?.[countField] ?? ''}`}
                isSelected={name === view}
                onPress={() => setView(name)}
              />
            ))}
          </ChipRow>
        </>
      }
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('visits.walkIn.add')}
          onPress={() => navigation.navigate('WalkIn')}
        />
      }>
      <VirtualList
        key={view}
        query={visits}
        isPadded={false}
        renderItem={renderVisit}
        empty={
          <EmptyState
            icon={search ? 'search-outline' : 'id-card-outline'}
            title={t(search ? 'common.people.emptyTitle' : `visits.reception.empty.${view}`)}
            body={t(search ? 'visits.reception.noMatchBody' : 'visits.reception.emptyBody')}
          />
        }
      />
    </Screen>
  )
}
