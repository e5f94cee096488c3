import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View } from 'react-native'

import { Field, type FieldProps } from './Field'
import { IconButton } from './IconButton'

type Props = FieldProps & {
  /** Null while the input is empty. */
  value: number | null
  onChange: (value: number | null) => void
  min: number
  max: number
}

/** The buttons stay within `min` and `max`. A typed number is left to the form's validation. */
export function Stepper({ value, onChange, min, max, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  const { label, error } = fieldProps

  function stepBy(step: number): void {
    onChange(Math.min(max, Math.max(min, (value ?? 0) + step)))
  }

  function handleText(text: string): void {
    if (/^\d*$/.test(text)) onChange(text === '' ? null : Number(text))
  }

  return (
    <Field {...fieldProps}>
      <View
        className={`min-h-[54px] flex-row items-center rounded-2xl border px-1.5 ${error ? 'border-bad' : 'border-field'}`}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value !== null && value <= min}
          onPress={() => stepBy(-1)}
        />
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={6}
          maxFontSizeMultiplier={2}
          value={value?.toString() ?? ''}
          onChangeText={handleText}
          className="min-h-11 min-w-0 flex-1 font-inter-semibold text-[17px] text-text"
          style={{ textAlign: 'center' }}
        />
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={value !== null && value >= max}
          onPress={() => stepBy(1)}
        />
      </View>
    </Field>
  )
}
