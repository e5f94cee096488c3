import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { FormBinding } from './formBinding'
import { SwitchRow } from './SwitchRow'

type Props<Values extends FieldValues, Output> = FormBinding<Values, Output> & {
  title: string
  subtitle: string
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...rowProps
}: Props<Values, Output>): ReactNode {
  const { field } = useController({ control, name })
  return <SwitchRow {...rowProps} value={Boolean(field.value)} onChange={field.onChange} />
}
