import type { Slot } from '@oriel/contract/rooms/availability'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { Text } from '@/components/common/Text'
import { useCurrentUser } from '@/hooks/session'
import { usePalette } from '@/hooks/theme'
import { useFormatter } from '@/hooks/tower'

type Props = { slots: Slot[] }

const STRIP_HEIGHT = 16
// Free and taken slots also differ in height, so the strip does not depend on colour.
const SLOT_STYLES = {
  free: { color: 'good', opacity: 0.55, height: STRIP_HEIGHT },
  taken: { color: 'field', opacity: 0.5, height: 4 },
  own: { color: 'ink', opacity: 1, height: 10 }
} as const
const SLOT_STATES = ['free', 'taken', 'own'] as const

function getSlotState({ freeMinutes, block }: Slot, userId: string): keyof typeof SLOT_STYLES {
  if (freeMinutes > 0) return 'free'
  return block?.booking?.userId === userId ? 'own' : 'taken'
}

function getBarPath(index: number, height: number): string {
  return `M${index + 0.1} ${(STRIP_HEIGHT - height) / 2}h0.8v${height}h-0.8z`
}

/** Decorative: `AvailabilityBadge` states the next free time in words. */
export function AvailabilityStrip({ slots }: Props): ReactNode {
  const formatter = useFormatter()
  const palette = usePalette()
  const { id: userId } = useCurrentUser()
  if (slots.length === 0) return null
  const states = slots.map((slot) => getSlotState(slot, userId))
  const ticks = [slots[0]?.start, slots[Math.floor(slots.length / 2)]?.start, slots.at(-1)?.end]
  return (
    <View aria-hidden className="gap-1">
      <Svg
        width="100%"
        height={STRIP_HEIGHT}
        viewBox={`0 0 ${slots.length} ${STRIP_HEIGHT}`}
        preserveAspectRatio="none">
        {SLOT_STATES.map((name) => {
          const { color, opacity, height } = SLOT_STYLES[name]
          const bars = states.map((state, index) =>
            state === name ? getBarPath(index, height) : ''
          )
          return <Path key={name} d={bars.join('')} fill={palette[color]} opacity={opacity} />
        })}
      </Svg>
      <View className="flex-row justify-between">
        {ticks.map((instant, index) => (
          <Text key={index} variant="caption" color="muted">
            {instant && formatter.formatTime(instant)}
          </Text>
        ))}
      </View>
    </View>
  )
}

export function AvailabilityLegend(): ReactNode {
  const { t } = useTranslation()
  const palette = usePalette()
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-5">
      {SLOT_STATES.map((name) => {
        const { color, ...barStyle } = SLOT_STYLES[name]
        return (
          <View key={name} className="flex-row items-center gap-1.5">
            <View style={{ ...barStyle, width: 8, backgroundColor: palette[color] }} />
            <Text variant="caption" color="muted">
              {t(`rooms.availability.legend.${name}`)}
            </Text>
          </View>
        )
      })}
    </View>
  )
}
