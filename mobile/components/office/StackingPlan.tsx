import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { UNIT_STATUS_STYLES } from '@/constants/office'
import { TONE_STYLES } from '@/constants/theme'

type Props = { units: Unit[]; onSelect: (unit: Unit) => void }

function UnitBlock({ unit, onPress }: { unit: Unit; onPress: () => void }): ReactNode {
  const { t } = useTranslation()
  const { tone, icon } = UNIT_STATUS_STYLES[unit.status]
  const isActive = unit.status === 'active'
  const { background, color } = TONE_STYLES[isActive && !unit.companyId ? 'neutral' : tone]
  const occupant = unit.companyName ?? t('office.vacant')
  return (
    <Pressable
      role="button"
      aria-label={[
        t('office.unit', { number: unit.unitNumber }),
        occupant,
        t(`office.status.${unit.status}`)
      ].join(', ')}
      onPress={onPress}
      className={`min-h-11 min-w-16 basis-0 flex-row items-center gap-1.5 rounded-lg px-2.5 active:opacity-60 ${background}`}
      style={{ flexGrow: unit.areaM2 }}>
      {!isActive && <Icon name={icon} size={15} color={color} />}
      <Text variant="tag" color={color} numberOfLines={1} className="flex-1">
        {occupant}
      </Text>
    </Pressable>
  )
}

/** The tower's units by level, top floor first, each as wide as its share of the floor. */
export function StackingPlan({ units, onSelect }: Props): ReactNode {
  const levels = [...new Set(units.map(({ level }) => level))].sort((a, b) => b - a)
  return (
    <View className="gap-1">
      {levels.map((level) => (
        <View key={level} className="flex-row items-center">
          <Text variant="caption" color="muted" className="min-w-[26px]">
            {level}
          </Text>
          <View className="flex-1 flex-row flex-wrap gap-1">
            {units
              .filter((unit) => unit.level === level)
              .map((unit) => (
                <UnitBlock key={unit.id} unit={unit} onPress={() => onSelect(unit)} />
              ))}
          </View>
        </View>
      ))}
    </View>
  )
}
