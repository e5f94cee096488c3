import { parseDecimal } from '@oriel/contract/decimals'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { useLocale } from '@/hooks/session'

import type { FieldProps } from './Field'
import type { FormBinding } from './formBinding'
import { TextField } from './TextField'

type Props<Values extends FieldValues, Output> = FieldProps & FormBinding<Values, Output>

/** The form's value is the typed number times `scale`, or null if the text is not a number. */
export function FormDecimalField<Values extends FieldValues, Output>({
  control,
  name,
  scale = 1,
  ...fieldProps
}: Props<Values, Output> & { scale?: number }): ReactNode {
  const locale = useLocale()
  const { field, fieldState } = useController({ control, name })
  const [text, setText] = useState(() =>
    typeof field.value === 'number'
      ? new Intl.NumberFormat(locale, { useGrouping: false }).format(field.value / scale)
      : ''
  )
  const isUnreadable = text.trim() !== '' && field.value === null

  function changeText(nextText: string): void {
    const { hundredths } = parseDecimal(nextText)
    setText(nextText)
    field.onChange(hundredths === undefined ? null : (hundredths * scale) / 100)
  }

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      maxLength={10}
      value={text}
      onChangeText={changeText}
      error={fieldState.error && (isUnreadable ? 'unreadable_decimal' : fieldState.error.message)}
    />
  )
}
