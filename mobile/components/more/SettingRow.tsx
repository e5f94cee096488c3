import { type ReactNode, useState } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { type Option, OptionSheet } from '@/components/common/OptionSheet'
import type { IconName } from '@/constants/icons'

type Props<Value> = {
  icon: IconName
  title: string
  options: Option<Value>[]
  value: Value
  onChange: (value: Value) => void
}

export function SettingRow<Value extends string>({ icon, ...sheetProps }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selected = sheetProps.options.find(({ value }) => value === sheetProps.value)
  return (
    <>
      <ListRow
        icon={icon}
        title={sheetProps.title}
        subtitle={selected?.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  )
}
