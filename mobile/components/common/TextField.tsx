import { type ReactNode, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import type { IconName } from '@/constants/icons'
import { usePalette } from '@/hooks/theme'

import { Field, type FieldProps } from './Field'
import { Icon } from './Icon'

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'onFocus' | 'onBlur'> & { icon?: IconName }

export function TextField({ label, error, hint, icon, ...inputProps }: TextFieldProps): ReactNode {
  const palette = usePalette()
  const [isFocused, setIsFocused] = useState(false)
  const borderColor = isFocused ? 'border-ink' : 'border-field'
  return (
    <Field label={label} error={error} hint={hint}>
      <View
        className={`flex-row items-center gap-2.5 rounded-2xl ${isFocused ? 'border-2 px-[13px]' : 'border px-3.5 py-px'} ${error ? 'border-bad' : borderColor}`}>
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`min-w-0 flex-1 font-inter text-[16px] text-text ${inputProps.multiline ? 'max-h-56 min-h-24 py-3.5' : 'min-h-[50px]'}`}
        />
      </View>
    </Field>
  )
}
