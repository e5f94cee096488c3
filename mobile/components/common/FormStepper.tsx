import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { FieldProps } from './Field'
import type { FormBinding } from './formBinding'
import { Stepper } from './Stepper'

type Props<Values extends FieldValues, Output> = FieldProps &
  FormBinding<Values, Output> & { min: number; max: number }

export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  ...stepperProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Stepper
      {...stepperProps}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}
