import type { ReactNode } from 'react'

import type { IconName } from '@/constants/icons'

import { OptionRow } from './OptionRow'
import { RowGroup } from './RowGroup'
import { Sheet } from './Sheet'

export type Option<Value> = { value: Value; title: string; subtitle?: string; icon?: IconName }

type Props<Value> = {
  title: string
  options: Option<Value>[]
  value?: Value | null
  onChange: (value: Value) => void
  onClose: () => void
}

export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose
}: Props<Value>): ReactNode {
  function selectOption(selected: Value): void {
    onClose()
    onChange(selected)
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={optionValue}
            {...rowProps}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </RowGroup>
    </Sheet>
  )
}
