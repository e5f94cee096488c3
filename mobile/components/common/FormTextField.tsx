import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { FormBinding } from './formBinding'
import { TextField, type TextFieldProps } from './TextField'

type Props<Values extends FieldValues, Output> = TextFieldProps & FormBinding<Values, Output>

/** A `TextField` bound to a form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      {...fieldProps}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
