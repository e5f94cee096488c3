import type { Control, FieldValues, Path } from 'react-hook-form'

/** The props that bind a field to the value `name` of a form. */
export type FormBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  name: Path<Values>
}
