import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/common/Button'
import { Columns } from '@/components/common/Columns'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { Skeleton } from '@/components/common/Skeleton'
import { DisruptionCallout } from '@/components/notices/DisruptionCallout'
import { UnitNoticesSection } from '@/components/notices/UnitNoticesSection'
import { AccessSection } from '@/components/office/AccessSection'
import { LeaseSection } from '@/components/office/LeaseSection'
import { LiveBadge } from '@/components/office/LiveBadge'
import { NoUnitState } from '@/components/office/NoUnitState'
import { SpaceSection } from '@/components/office/SpaceSection'
import { UnitCard } from '@/components/office/UnitCard'
import { UnitStatusCard } from '@/components/office/UnitStatusCard'
import { UnitSwitcher } from '@/components/office/UnitSwitcher'
import { UpcomingChangesSection } from '@/components/plannedChanges/UpcomingChangesSection'
import { useOpenDeskChat } from '@/hooks/chat/conversations'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useIsWideLayout } from '@/hooks/theme'

type Props = { unitId?: string }

export default function MyOfficeScreen({ unitId }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const openDeskChat = useOpenDeskChat()
  const isWide = useIsWideLayout()
  const query = useUnits()
  const unit = query.data?.find(({ id }) => id === unitId) ?? query.data?.[0]
  return (
    <Screen
      title={t('office.title')}
      width="wide"
      actions={<LiveBadge />}
      query={query}
      footer={
        <Button
          label={t('office.contactManagement')}
          icon="chatbubbles-outline"
          onPress={() => openDeskChat('management', unit && { type: 'unit', id: unit.id })}
        />
      }>
      <QueryView query={query} skeleton={<Skeleton hasHero />}>
        {(units) =>
          unit ? (
            <Columns
              first={
                <>
                  <View className="gap-2.5">
                    <UnitSwitcher
                      units={units}
                      selectedId={unit.id}
                      onSelect={(id) => navigation.setParams({ unitId: id })}
                    />
                    <UnitCard unit={unit} showsAlerts={false} />
                    <UnitStatusCard unit={unit} />
                    <DisruptionCallout unitId={unit.id} asksForFeedback />
                  </View>
                  <UpcomingChangesSection unitIds={[unit.id]} />
                  {isWide && <UnitNoticesSection unitId={unit.id} />}
                </>
              }
              second={
                <>
                  <SpaceSection unit={unit} />
                  <AccessSection level={unit.level} />
                  <LeaseSection unit={unit} />
                  {!isWide && <UnitNoticesSection unitId={unit.id} />}
                </>
              }
            />
          ) : (
            <NoUnitState />
          )
        }
      </QueryView>
    </Screen>
  )
}
