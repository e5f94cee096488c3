import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { playHaptic } from '@/lib/device/haptics'

import { ListRow } from './ListRow'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

/** The whole row is the switch, which makes it a full-size touch target. */
export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactNode {
  function toggleValue(): void {
    playHaptic('selection')
    onChange(!value)
  }

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={disabled}
      onPress={toggleValue}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''}`}>
      <ListRow
        {...rowProps}
        trailing={
          <View
            className={`h-8 w-[52px] justify-center rounded-full px-1 ${value ? 'items-end bg-ink' : 'items-start bg-field'}`}>
            <View className="h-6 w-6 rounded-full bg-page" />
          </View>
        }
      />
    </Pressable>
  )
}
