import type { Unit } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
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

type FloorProps = Props & { level: number; width: number }

// The widths from which a block has room for its unit number beside the company's name.
const NUMBERED_BLOCK_MIN_WIDTH = 160
const NUMBERED_BLOCK_WITH_BADGE_MIN_WIDTH = 230

function Floor({ level, width, units, onSelect, reportCounts, selection }: FloorProps): ReactNode {
  const { t } = useTranslation()
  const floorArea = units.reduce((total, { areaM2 }) => total + areaM2, 0)
  const hasRoomForNumber = ({ id, areaM2 }: Unit): boolean =>
    (width * areaM2) / floorArea >=
    (reportCounts?.has(id) ? NUMBERED_BLOCK_WITH_BADGE_MIN_WIDTH : NUMBERED_BLOCK_MIN_WIDTH)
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
            showsNumber={hasRoomForNumber(unit)}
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
  const [width, setWidth] = useState(0)
  return (
    <View className="gap-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {getLevels(units)
        .reverse()
        .map((level) => (
          <Floor
            key={level}
            {...floorProps}
            level={level}
            width={width}
            units={units.filter((unit) => unit.level === level)}
          />
        ))}
    </View>
  )
}
