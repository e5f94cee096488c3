import { type ReactNode, useState } from 'react'

import { ListRow } from '@/components/common/ListRow'
import { type Option, OptionSheet } from '@/components/common/OptionSheet'
import type { IconName } from '@/constants/icons'

type Props<Value> = {
  title: string
  /** Shown until a format is chosen. */
  question: string
  icon: IconName
  options: Option<Value>[]
  value: Value | null
  onChange: (value: Value) => void
}

/** Asks how the file's ambiguous numbers or dates are meant. */
export function FormatRow<Value extends string>({
  question,
  icon,
  ...sheetProps
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false)
  const selected = sheetProps.options.find(({ value }) => value === sheetProps.value)
  return (
    <>
      <ListRow
        icon={icon}
        tone={selected ? 'neutral' : 'warn'}
        title={sheetProps.title}
        subtitle={selected?.title ?? question}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  )
}
