import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@/components/common/Avatar'
import { Card } from '@/components/common/Card'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Divider } from '@/components/common/Divider'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { ListRow } from '@/components/common/ListRow'
import { Text } from '@/components/common/Text'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { useOpenVisit, useVisits } from '@/hooks/visits/visits'

import { PassColumn } from './PassColumn'
import { VisitRow } from './VisitRow'

const VIEWS = ['upcoming', 'past'] as const

export function VisitsPane(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const user = useCurrentUser()
  const isWide = useIsWideLayout()
  const openVisit = useOpenVisit()
  const inviteAgain = useOpenVisit('InviteVisitor')
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming')
  const [isCompanyWide, setIsCompanyWide] = useState(false)
  const [selectedId, setSelectedId] = useState<string>()
  const query = useVisits({
    view,
    date: formatter.today,
    userId: isCompanyWide ? undefined : user.id
  })
  const visits = query.data ?? []
  const selectedVisit = isWide
    ? (visits.find(({ id }) => id === selectedId) ?? visits[0])
    : undefined

  function renderVisit(visit: Visit, index: number): ReactElement {
    const startsDay = visit.date !== visits[index - 1]?.date
    const inviteAgainButton = view === 'past' && !visit.erasedAt && (
      <IconButton
        icon="repeat"
        color="brass"
        label={t('visits.invite.againNamed', { name: visit.visitorName })}
        onPress={() => inviteAgain(visit)}
      />
    )
    return (
      <View>
        {startsDay && (
          <Text role="heading" aria-level={2} variant="section" className="pb-1 pt-3">
            {formatter.formatDay(visit.date)}
          </Text>
        )}
        {!startsDay && !isWide && <Divider />}
        <View
          className={`rounded-2xl ${isWide ? 'px-4' : ''} ${visit === selectedVisit ? 'bg-soft' : 'bg-page'}`}>
          <VisitRow
            visit={visit}
            onPress={isWide ? ({ id }) => setSelectedId(id) : openVisit}
            action={inviteAgainButton}
          />
        </View>
      </View>
    )
  }

  return (
    <View className="flex-1 flex-row">
      <View className="flex-1">
        <View className="gap-2 px-5 py-1">
          <Card className="!py-1" onPress={() => navigation.navigate('InviteVisitor')}>
            <ListRow
              leading={<Avatar icon="add" size={44} />}
              title={t('visits.invite.title')}
              subtitle={t('visits.invite.subtitle')}
            />
          </Card>
          <ChipRow>
            {VIEWS.map((name) => (
              <Chip
                key={name}
                label={t(`visits.list.${name}.title`)}
                isSelected={name === view}
                onPress={() => setView(name)}
              />
            ))}
            {user.role === 'admin' && (
              <Chip
                icon={isCompanyWide ? 'checkbox' : 'square-outline'}
                label={t('visits.list.company')}
                isSelected={isCompanyWide}
                onPress={() => setIsCompanyWide(!isCompanyWide)}
              />
            )}
          </ChipRow>
          <TowerTimeNote />
        </View>
        <VirtualList
          key={view}
          query={query}
          separator={null}
          renderItem={renderVisit}
          empty={
            <EmptyState
              icon="id-card-outline"
              title={t(`visits.list.${view}.emptyTitle`)}
              body={t(`visits.list.${view}.emptyBody`)}
            />
          }
        />
      </View>
      {selectedVisit && <PassColumn key={selectedVisit.id} visit={selectedVisit} />}
    </View>
  )
}
