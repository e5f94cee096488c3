import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { IconName } from '@/constants/icons'

import { Icon } from './Icon'
import { ListRow } from './ListRow'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  isSelected: boolean
  onPress: () => void
  role?: 'radio' | 'checkbox'
}

const MARKS = {
  radio: { selected: 'checkmark-circle', unselected: 'ellipse-outline' },
  checkbox: { selected: 'checkbox', unselected: 'square-outline' }
} as const

export function OptionRow({ isSelected, onPress, role = 'radio', ...rowProps }: Props): ReactNode {
  const mark = MARKS[role][isSelected ? 'selected' : 'unselected']
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="active:opacity-60">
      <ListRow
        {...rowProps}
        trailing={<Icon name={mark} size={24} color={isSelected ? 'ink' : 'field'} />}
      />
    </Pressable>
  )
}
