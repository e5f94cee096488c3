import type { Desk } from '@oriel/contract/roles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@/components/common/Screen'
import { StatTile } from '@/components/common/StatTile'
import { SetupChecklist } from '@/components/management/SetupChecklist'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { BuildingOverview } from '@/components/office/BuildingOverview'
import { PasskeyOffer } from '@/components/passkeys/PasskeyOffer'
import { OverdueWorksSection } from '@/components/plannedChanges/OverdueWorksSection'
import { OpenRequestsTile } from '@/components/requests/OpenRequestsTile'
import { VisitorsDueTile } from '@/components/visits/VisitorsDueTile'
import { useConversationCounts } from '@/hooks/chat/conversations'
import { useInboxFilter } from '@/hooks/chat/inbox'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useTower } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { desk: Desk }

export function StaffHome({ desk }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { setFilter } = useInboxFilter(desk)

  function openWaitingChats(): void {
    setFilter({ view: 'waiting', desk })
    navigation.navigate('Tabs', { screen: 'Chat' })
  }

  return (
    <Screen
      variant="tab"
      width="wide"
      eyebrow={joinDetails(useTower().name, t(`common.desks.${desk}`))}
      title={t('home.today')}
      actions={<NotificationBell />}
      query={useUnits()}>
      <SetupChecklist />
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          value={useConversationCounts().data?.waitingCount}
          label={t('home.chatsWaiting')}
          onPress={openWaitingChats}
        />
        <OpenRequestsTile />
        <VisitorsDueTile />
      </View>
      <OverdueWorksSection />
      <PasskeyOffer />
      <BuildingOverview />
    </Screen>
  )
}
