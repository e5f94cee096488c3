import type { ComponentProps, ReactNode } from 'react'
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form'

import { DateField } from '@/components/common/DateField'

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof DateField>,
  'value' | 'onChange'
> & { control: Control<Values, unknown, Output>; name: Path<Values> }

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
