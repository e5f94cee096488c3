import type { Slot } from '@oriel/contract/rooms/availability'
import { hasOverlap, type Period } from '@oriel/contract/rooms/slots'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import { Text } from '@/components/common/Text'
import { SLOT_HEIGHT } from '@/constants/rooms'
import { useFormatter } from '@/hooks/tower'
import { formatTimeRange } from '@/lib/rooms/formatting'

import { ScheduleBlockView } from './ScheduleBlockView'

type Props = {
  /** The rows of the time axis. A row without a slot is outside the room's opening hours. */
  rows: Period[]
  slots: Slot[]
  selection?: Period
  onSelectSlot?: (slot: Slot) => void
}

type Segment = { start: string; rowCount: number; slot?: Slot }

/** Merges consecutive rows that belong to the same block. */
function groupRows(rows: Period[], slots: Slot[]): Segment[] {
  const segments: Segment[] = []
  for (const { start } of rows) {
    const slot = slots.find((candidate) => candidate.start === start)
    const previous = segments.at(-1)
    if (slot?.block && previous?.slot?.block === slot.block) previous.rowCount += 1
    else segments.push({ start, rowCount: 1, slot })
  }
  return segments
}

export function ScheduleColumn({ rows, slots, selection, onSelectSlot }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()

  function renderSegment({ slot, rowCount }: Segment): ReactNode {
    if (!slot) return <View className="flex-1 bg-soft" />
    if (slot.block) return <ScheduleBlockView block={slot.block} rowCount={rowCount} />
    if (!onSelectSlot || slot.freeMinutes === 0) return null
    return (
      <Pressable
        role="radio"
        aria-checked={slot.start === selection?.start}
        aria-label={t('rooms.day.freeSlot', { time: formatter.formatTime(slot.start) })}
        onPress={() => onSelectSlot(slot)}
        className="flex-1 items-end justify-center rounded-xl px-3 hover:bg-soft active:bg-soft">
        <Icon name="add" size={16} color="field" />
      </Pressable>
    )
  }

  return (
    <View className="flex-1 border-b border-line">
      {groupRows(rows, slots).map((segment) => (
        <View key={segment.start} style={{ height: segment.rowCount * SLOT_HEIGHT }}>
          <View className="absolute left-0 right-0 top-0 h-px bg-line" />
          {renderSegment(segment)}
        </View>
      ))}
      {selection && (
        <View
          className="absolute left-0 right-0 py-0.5"
          style={{
            pointerEvents: 'none',
            top: rows.findIndex(({ start }) => start === selection.start) * SLOT_HEIGHT,
            height: rows.filter((row) => hasOverlap(row, selection)).length * SLOT_HEIGHT
          }}>
          <View className="flex-1 overflow-hidden rounded-xl bg-ink px-3">
            <View className="max-h-14 flex-1 justify-center">
              <Text variant="label" color="on-ink" maxFontSizeMultiplier={1.15}>
                {formatTimeRange(formatter, selection)}
              </Text>
              <Text variant="caption" color="on-ink" maxFontSizeMultiplier={1.15}>
                {t('rooms.day.selection')}
              </Text>
            </View>
          </View>
        </View>
      )}
    </View>
  )
}
