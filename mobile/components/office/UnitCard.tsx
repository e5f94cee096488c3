import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Card } from '@/components/common/Card'
import { CrossFade } from '@/components/common/CrossFade'
import { Text } from '@/components/common/Text'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { TONE_STYLES } from '@/constants/theme'
import { useFormatter, useTower } from '@/hooks/tower'
import { joinDetails } from '@/lib/text'

import { TowerDrawing } from './TowerDrawing'
import { UnitAlertStrip } from './UnitAlertStrip'
import { UnitStatusBadge } from './UnitStatusBadge'

type Props = {
  unit: Unit
  /** False on a screen that lists the unit's disruptions and planned changes itself. */
  showsAlerts?: boolean
  onPress?: () => void
}

export function UnitCard({ unit, showsAlerts = true, onPress }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const { tone } = UNIT_STATUS_STYLES[unit.status]
  return (
    <Card variant="hero" onPress={onPress} className="!p-0">
      <View className="min-h-[176px] justify-between gap-4 p-5">
        {/* Without this frame, a phone takes the percentages of the size inside the padding. */}
        <View className="absolute inset-0">
          <View className="absolute bottom-0 right-4 top-3.5 w-[38%]">
            <TowerDrawing
              floorCount={useTower().floorCount}
              litLevel={unit.level}
              litColor={TONE_STYLES[tone].color}
            />
          </View>
        </View>
        <View className="w-[64%] gap-0.5">
          <Text variant="small" color="on-hero-muted" numberOfLines={4}>
            {unit.companyName ?? t('office.vacant')}
          </Text>
          <Text variant="title" color="on-hero" maxFontSizeMultiplier={1.4}>
            {t('office.unit', { number: unit.unitNumber })}
          </Text>
          <Text color="on-hero-muted">
            {joinDetails(
              t('office.level', { level: unit.level }),
              formatter.formatArea(unit.areaM2)
            )}
          </Text>
        </View>
        <View aria-live="polite" className="w-[64%] pb-1">
          <CrossFade value={unit.status}>
            <UnitStatusBadge status={unit.status} />
          </CrossFade>
        </View>
      </View>
      {showsAlerts && <UnitAlertStrip unitId={unit.id} />}
    </Card>
  )
}
