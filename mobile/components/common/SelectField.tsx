import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { FieldProps } from './Field'
import { type Option, OptionSheet } from './OptionSheet'
import { PickerField } from './PickerField'

type Props<Value> = FieldProps & {
  options: Option<Value>[]
  value?: Value | null
  onChange: (value: Value) => void
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: Props<Value>): ReactNode {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.title}
        placeholder={t('common.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
