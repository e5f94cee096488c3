import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Columns } from '@/components/common/Columns'
import { StaffNoticesSection } from '@/components/notices/StaffNoticesSection'
import { PlannedChangesSection } from '@/components/plannedChanges/PlannedChangesSection'
import { useNotices } from '@/hooks/notices'
import { usePlannedChanges } from '@/hooks/plannedChanges'
import { useIsWideLayout } from '@/hooks/theme'

import { TowerSection } from './TowerSection'

const PANELS = ['tower', 'notices', 'planned'] as const

/** One panel at a time, because the stacking plan is taller than a phone's screen. */
function PanelSwitcher(): ReactNode {
  const { t } = useTranslation()
  const [activePanel, setActivePanel] = useState<(typeof PANELS)[number]>('tower')
  const { data: notices = [] } = useNotices('current')
  const { data: changes = [] } = usePlannedChanges()
  const itemCounts = { tower: 0, notices: notices.length, planned: changes.length }
  const hasDisruption = notices.some(({ kind }) => kind === 'disruption')
  return (
    <View className="gap-2">
      <ChipRow>
        {PANELS.map((panel) => {
          const title = t(`office.panels.${panel}`)
          return (
            <Chip
              key={panel}
              label={itemCounts[panel] > 0 ? `${title} ${itemCounts[panel]}` : title}
              icon={panel === 'notices' && hasDisruption ? 'warning' : undefined}
              isSelected={panel === activePanel}
              onPress={() => setActivePanel(panel)}
            />
          )
        })}
      </ChipRow>
      {activePanel === 'tower' && <TowerSection />}
      {activePanel === 'notices' && <StaffNoticesSection />}
      {activePanel === 'planned' && <PlannedChangesSection />}
    </View>
  )
}

/** For staff: the stacking plan, the open notices and the planned changes. */
export function BuildingOverview(): ReactNode {
  if (!useIsWideLayout()) return <PanelSwitcher />
  return (
    <Columns
      first={<TowerSection />}
      second={
        <>
          <StaffNoticesSection />
          <PlannedChangesSection />
        </>
      }
    />
  )
}
