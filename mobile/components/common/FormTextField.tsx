import type { ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { TextField, type TextFieldProps } from './TextField'

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}

/** A `TextField` bound to a form. Bind other fields with react-hook-form's `Controller`. */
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
