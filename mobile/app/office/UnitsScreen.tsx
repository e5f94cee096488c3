import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { LiveBadge } from '@/components/office/LiveBadge'
import { TowerSection } from '@/components/office/TowerSection'
import { OverdueWorksSection } from '@/components/plannedChanges/OverdueWorksSection'
import { useUnits } from '@/hooks/office'

export default function UnitsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <Screen title={t('office.units')} width="wide" actions={<LiveBadge />} query={useUnits()}>
      <OverdueWorksSection />
      <TowerSection />
    </Screen>
  )
}
