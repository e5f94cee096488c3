import { vars } from 'nativewind'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Palette, PALETTES } from '@/constants/theme'
import { useAppColorScheme } from '@/hooks/theme'

type Props = { children: ReactNode }

function createVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--color-${name}`, value]))
  )
}

const VARIABLES = { light: createVariables(PALETTES.light), dark: createVariables(PALETTES.dark) }

/** Defines the colour tokens. A modal needs its own, since the browser renders it outside the root. */
export function ThemeRoot({ children }: Props): ReactNode {
  return (
    <View className="flex-1" style={VARIABLES[useAppColorScheme()]}>
      {children}
    </View>
  )
}
