import type { ComponentProps, ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { DateTimeField } from './DateTimeField'
import type { FormBinding } from './formBinding'

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof DateTimeField>,
  'value' | 'onChange' | 'error'
> &
  FormBinding<Values, Output>

/** A `DateTimeField` bound to a form. */
export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <DateTimeField
      {...fieldProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
