import type { Desk } from '@oriel/contract/roles'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Columns } from '@/components/common/Columns'
import { Screen } from '@/components/common/Screen'
import { StatTile } from '@/components/common/StatTile'
import { SetupChecklist } from '@/components/management/SetupChecklist'
import { StaffNoticesSection } from '@/components/notices/StaffNoticesSection'
import { NotificationBell } from '@/components/notifications/NotificationBell'
import { TowerSection } from '@/components/office/TowerSection'
import { OverdueWorksSection } from '@/components/plannedChanges/OverdueWorksSection'
import { PlannedChangesSection } from '@/components/plannedChanges/PlannedChangesSection'
import { OpenRequestsTile } from '@/components/requests/OpenRequestsTile'
import { VisitorsDueTile } from '@/components/visits/VisitorsDueTile'
import { useConversationCounts } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useTower } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

type Props = { desk: Desk }

export function StaffHome({ desk }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  return (
    <Screen
      variant="tab"
      width="wide"
      eyebrow={joinDetails(useTower().name, t(`common.desks.${desk}`))}
      title={t('home.today')}
      actions={<NotificationBell />}
      query={useUnits()}>
      <SetupChecklist />{' '}
      <View className="flex-row flex-wrap gap-2">
        <StatTile
          value={useConversationCounts().data?.waitingCount}
          label={t('home.chatsWaiting')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Chat' })}
        />
        <OpenRequestsTile />
        <VisitorsDueTile />
      </View>
      <OverdueWorksSection />
      <Columns
        first={<TowerSection />}
        second={
          <>
            <StaffNoticesSection />
            <PlannedChangesSection />
          </>
        }
      />
    </Screen>
  )
}
