import { addDays, getDaysBetween } from '@oriel/contract/time'
import { type ComponentRef, type ReactNode, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import { Text } from '@/components/common/Text'
import { useReducedMotion } from '@/hooks/reducedMotion'
import { useFormatter } from '@/hooks/tower'

export type DatePickerProps = {
  value: string
  onChange: (date: string) => void
  minDate?: string
  maxDate?: string
}

const DAY_COUNT = 14
const TILE_WIDTH = 52
const TILE_GAP = 6
const LEADING_TILE_COUNT = 2

/** The two weeks that contain `value`, counted from today. Its parent must have the page padding. */
export function DayStrip({ value, onChange, maxDate }: DatePickerProps): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null)
  const [hasLayout, setHasLayout] = useState(false)
  const animated = !useReducedMotion()
  const dayOffset = getDaysBetween(formatter.today, value)
  const firstOffset = Math.floor(dayOffset / DAY_COUNT) * DAY_COUNT
  const dates = Array.from({ length: DAY_COUNT }, (_, index) =>
    addDays(formatter.today, firstOffset + index)
  )
  const x = Math.max(0, dayOffset - firstOffset - LEADING_TILE_COUNT) * (TILE_WIDTH + TILE_GAP)
  useEffect(() => {
    if (hasLayout) scrollView.current?.scrollTo({ x, animated })
  }, [hasLayout, x, animated])

  return (
    <View role="radiogroup" aria-label={t('common.date')} className="-mx-5">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => setHasLayout(true)}
        contentContainerClassName="grow gap-1.5 px-5">
        {dates.map((date) => {
          const isSelected = date === value
          const isDisabled = maxDate !== undefined && date > maxDate
          const weekdayColor = date === formatter.today ? 'brass' : 'muted'
          return (
            <Pressable
              key={date}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatter.formatDate(date)}
              disabled={isDisabled}
              onPress={() => onChange(date)}
              style={{ width: TILE_WIDTH }}
              className={`min-h-14 grow items-center justify-center rounded-[14px] active:opacity-70 ${isSelected ? 'bg-ink' : 'bg-soft'} ${isDisabled ? 'opacity-30' : ''}`}>
              <Text
                variant="caption"
                color={isSelected ? 'on-ink' : weekdayColor}
                maxFontSizeMultiplier={1.4}>
                {formatter.formatDateParts(date, { weekday: 'short' })}
              </Text>
              <Text
                variant="bar"
                color={isSelected ? 'on-ink' : 'text'}
                maxFontSizeMultiplier={1.4}>
                {Number(date.slice(-2))}
              </Text>
            </Pressable>
          )
        })}
      </ScrollView>
    </View>
  )
}
