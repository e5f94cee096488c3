import type { Visit } from '@oriel/contract/visits/schemas'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Divider } from '@/components/common/Divider'
import { EmptyState } from '@/components/common/EmptyState'
import { IconButton } from '@/components/common/IconButton'
import { Text } from '@/components/common/Text'
import { VirtualList } from '@/components/common/VirtualList'
import { useAppNavigation } from '@/hooks/navigation'
import { useCurrentUser } from '@/hooks/session'
import { useIsWideLayout } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'
import { useCacheVisit, useOpenVisit, useVisits } from '@/hooks/visits/visits'

import { VisitRow } from './VisitRow'

const VIEWS = ['upcoming', 'past'] as const

export function VisitsPane(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const formatter = useFormatter()
  const user = useCurrentUser()
  const isWide = useIsWideLayout()
  const openVisit = useOpenVisit()
  const cacheVisit = useCacheVisit()
  const [view, setView] = useState<(typeof VIEWS)[number]>('upcoming')
  const [isCompanyWide, setIsCompanyWide] = useState(false)
  const visits = useVisits({
    view,
    date: formatter.today,
    userId: isCompanyWide ? undefined : user.id
  })

  function inviteAgain(visit: Visit): void {
    cacheVisit(visit)
    navigation.navigate('InviteVisitor', { visitId: visit.id })
  }

  function renderVisit(visit: Visit, index: number): ReactElement {
    const startsDay = visit.date !== visits.data?.[index - 1]?.date
    const canInviteAgain = view === 'past' && !visit.erasedAt
    return (
      <View>
        {startsDay ? (
          <Text role="heading" aria-level={2} variant="section" className="pt-3">
            {formatter.formatDay(visit.date)}
          </Text>
        ) : (
          <Divider />
        )}
        <VisitRow
          visit={visit}
          onPress={openVisit}
          action={
            canInviteAgain && (
              <IconButton
                icon="repeat"
                color="brass"
                label={t('visits.invite.againNamed', { name: visit.visitorName })}
                onPress={() => inviteAgain(visit)}
              />
            )
          }
        />
      </View>
    )
  }

  return (
    <>
      <View
        className={`gap-2 px-5 pb-1 ${isWide ? 'flex-row-reverse items-center justify-between' : ''}`}>
        <Button
          icon="person-add-outline"
          label={t('visits.invite.title')}
          isCompact={isWide}
          onPress={() => navigation.navigate('InviteVisitor')}
        />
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
              icon="people-outline"
              label={t('visits.list.company')}
              isSelected={isCompanyWide}
              onPress={() => setIsCompanyWide(!isCompanyWide)}
            />
          )}
        </ChipRow>
      </View>
      <VirtualList
        key={view}
        query={visits}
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
    </>
  )
}
