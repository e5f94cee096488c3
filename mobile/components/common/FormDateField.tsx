import type { ComponentProps, ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { DateField } from './DateField'
import type { FormBinding } from './formBinding'

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof DateField>,
  'value' | 'onChange'
> &
  FormBinding<Values, Output>

export function FormDateField<Values extends FieldValues, Output>(
  props: Props<Values, Output>
): ReactNode {
  const { control, name, ...dateProps } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <DateField
      {...dateProps}
      value={field.value || null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
