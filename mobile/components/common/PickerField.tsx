import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'
import { Text } from './Text'

type Props = FieldProps & {
  valueText?: string
  placeholder?: string
  icon?: IconName
  onPress: () => void
}

/** A field that opens a sheet instead of the keyboard. */
export function PickerField({
  valueText,
  placeholder = '',
  icon,
  onPress,
  ...fieldProps
}: Props): ReactNode {
  const text = valueText || placeholder
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => onPress()}
        className={`min-h-[54px] flex-row items-center gap-2.5 rounded-2xl border px-3.5 py-1 active:opacity-70 ${fieldProps.error ? 'border-bad' : 'border-field'}`}>
        {icon && <Icon name={icon} size={20} />}
        <Text color={valueText ? 'text' : 'muted'} numberOfLines={2} className="flex-1">
          {text}
        </Text>
        {!icon && <Icon name="chevron-down" size={18} color="muted" />}
      </Pressable>
    </Field>
  )
}
