import type { ComponentProps, ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { DateTimeField } from './DateTimeField'

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof DateTimeField>,
  'value' | 'onChange' | 'error'
> & { control: Control<Values, unknown, Output>; name: Path<Values> }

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
