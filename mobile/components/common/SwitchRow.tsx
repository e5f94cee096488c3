import type { ReactNode } from 'react'
import { Switch } from 'react-native'

import type { IconName } from '@/constants/icons'
import { usePalette } from '@/hooks/theme'

import { ListRow } from './ListRow'

type Props = {
  title: string
  subtitle?: string
  icon?: IconName
  value: boolean
  onChange: (value: boolean) => void
  disabled?: boolean
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: Props): ReactNode {
  const palette = usePalette()
  // react-native-web reads the checked thumb's colour from a prop that React Native does not declare.
  const thumbProps = { thumbColor: palette.page, activeThumbColor: palette.page }
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          {...thumbProps}
          aria-label={rowProps.title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: palette.field, true: palette.ink }}
          ios_backgroundColor={palette.field}
        />
      }
    />
  )
}
