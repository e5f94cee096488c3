import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Option } from './OptionSheet'
import { Text } from './Text'

type Props<Value> = {
  label: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

/** Switches between the views of a screen. Chips filter within a view. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange
}: Props<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="max-w-[420px] flex-row rounded-2xl bg-soft px-1">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="flex-auto py-1 active:opacity-70">
            <View
              className={`min-h-9 items-center justify-center rounded-xl px-2 ${isSelected ? 'bg-ink' : 'bg-soft'}`}>
              <Text
                variant="label"
                color={isSelected ? 'on-ink' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}>
                {option.title}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
