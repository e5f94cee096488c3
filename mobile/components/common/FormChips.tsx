import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { Chip } from './Chip'
import { ChipRow } from './ChipRow'
import { Field, type FieldProps } from './Field'
import type { FormBinding } from './formBinding'
import type { Option } from './OptionSheet'

type Props<Values extends FieldValues, Output> = FieldProps &
  FormBinding<Values, Output> & { options: Option<string>[] }

/** A form field that picks one of a few short options. */
export function FormChips<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <Field {...fieldProps} error={fieldState.error?.message}>
      <ChipRow wraps>
        {options.map(({ value, title, icon }) => (
          <Chip
            key={value}
            label={title}
            icon={icon}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
