import type { Period } from '@oriel/contract/rooms/slots'
import { addMinutes, toInstant } from '@oriel/contract/time'
import { type ComponentRef, type ReactNode, useRef } from 'react'
import { Platform, ScrollView, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { SLOT_HEIGHT } from '@/constants/rooms'
import { useRuntime } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'

type Props = {
  date: string
  rows: Period[]
  /** One `ScheduleColumn` per room. */
  children: ReactNode
}

export const TIME_AXIS_WIDTH = 44
const INITIAL_TIME = '08:00'
const VISIBLE_PAST_MINUTES = 90

/** The time axis and its columns. It opens near now, or at 08:00 on another day. Key it by `date`. */
export function GridScrollView({ date, rows, children }: Props): ReactNode {
  const formatter = useFormatter()
  const { clock } = useRuntime()
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null)
  const hasScrolled = useRef(false)

  function scrollToInitialRow(): void {
    if (hasScrolled.current) return
    hasScrolled.current = true
    const initialStart =
      date === formatter.today
        ? addMinutes(clock.now(), -VISIBLE_PAST_MINUTES)
        : toInstant(date, INITIAL_TIME, formatter.timeZone)
    const earlierRowCount = rows.filter(({ start }) => start < initialStart).length
    scrollView.current?.scrollTo({ y: earlierRowCount * SLOT_HEIGHT, animated: false })
  }

  return (
    <ScrollView
      ref={scrollView}
      // In the browser, a region without controls must be focusable to scroll by keyboard.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      onContentSizeChange={scrollToInitialRow}>
      <View className="flex-row gap-1.5 px-5 py-3">
        <View aria-hidden className="-mt-2" style={{ width: TIME_AXIS_WIDTH }}>
          {rows.map(({ start }) => (
            <Text
              key={start}
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.2}
              style={{ height: SLOT_HEIGHT }}>
              {formatter.formatTime(start)}
            </Text>
          ))}
        </View>
        {children}
      </View>
    </ScrollView>
  )
}
