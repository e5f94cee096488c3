import type { ReactNode } from 'react'
import { Platform, View } from 'react-native'

import type { IconName } from '@/constants/icons'

import { ActionPressable } from './ActionPressable'
import { Icon } from './Icon'
import { Text } from './Text'

type Props = {
  label: string
  onPress: () => void
  /** Leave undefined for a chip that performs an action instead of holding a selection. */
  isSelected?: boolean
  icon?: IconName
  isLoading?: boolean
  disabled?: boolean
  /** Takes an equal share of its row instead of the width of its label. */
  isStretched?: boolean
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  isLoading,
  disabled,
  isStretched
}: Props): ReactNode {
  const color = isSelected ? 'on-ink' : 'text'
  // ARIA allows `pressed` on a button. The phones' accessibility APIs have `selected` instead.
  const selectionProps = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isSelected }
  return (
    <ActionPressable
      {...selectionProps}
      isLoading={isLoading}
      disabled={disabled}
      onPress={onPress}
      className={`min-h-11 max-w-full justify-center active:opacity-70 ${isStretched ? 'flex-1' : ''} ${disabled || isLoading ? 'opacity-40' : ''}`}>
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border ${isStretched ? '' : 'min-w-11 px-3.5'} ${isSelected ? 'border-ink bg-ink' : 'border-line bg-page'}`}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={isStretched ? 1.2 : 2}
          className="shrink">
          {label}
        </Text>
      </View>
    </ActionPressable>
  )
}
