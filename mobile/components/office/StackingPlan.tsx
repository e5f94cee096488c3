import type { Unit } from '@oriel/contract/office/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { getLevels } from '@/lib/office/units'

import { UnitBlock } from './UnitBlock'

type Props = {
  units: Unit[]
  onSelect: (unit: Unit) => void
  reportCounts?: Map<string, number>
  /** Makes the units checkboxes, and the level numbers buttons that select a whole floor. */
  selection?: { unitIds: string[]; onSelectFloor: (units: Unit[]) => void }
}

type FloorProps = Props & { level: number }

function Floor({ level, units, onSelect, reportCounts, selection }: FloorProps): ReactNode {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center">
      {selection ? (
        <Pressable
          role="button"
          aria-label={t('office.picker.wholeLevel', { level })}
          onPress={() => selection.onSelectFloor(units)}
          className="mr-1 min-h-11 min-w-11 items-center justify-center rounded-lg border border-line active:opacity-60">
          <Text variant="tag">{level}</Text>
        </Pressable>
      ) : (
        <Text variant="caption" color="muted" className="min-w-[26px]">
          {level}
        </Text>
      )}
      <View className="flex-1 flex-row flex-wrap gap-1">
        {units.map((unit) => (
          <UnitBlock
            key={unit.id}
            unit={unit}
            reportCount={reportCounts?.get(unit.id)}
            isSelected={selection?.unitIds.includes(unit.id)}
            onPress={() => onSelect(unit)}
          />
        ))}
      </View>
    </View>
  )
}

/** The tower's units by level, top floor first, each as wide as its share of the floor. */
export function StackingPlan({ units, ...floorProps }: Props): ReactNode {
  return (
    <View className="gap-1">
      {getLevels(units)
        .reverse()
        .map((level) => (
          <Floor
            key={level}
            {...floorProps}
            level={level}
            units={units.filter((unit) => unit.level === level)}
          />
        ))}
    </View>
  )
}
