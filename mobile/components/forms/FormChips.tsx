import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field, type FieldProps } from '@/components/common/Field'
import type { Option } from '@/components/common/OptionSheet'

import type { FormBinding } from './formBinding'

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
