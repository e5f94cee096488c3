import { createContext, use, useSyncExternalStore } from 'react'
import { Appearance, useWindowDimensions } from 'react-native'

import {
  type ColorScheme,
  type Palette,
  PALETTES,
  REGULAR_LAYOUT_MIN_WIDTH,
  WIDE_LAYOUT_MIN_WIDTH
} from '@/constants/theme'

export const ColorSchemeContext = createContext<ColorScheme>('light')

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange)
  return () => subscription.remove()
}

/** The browser's `useColorScheme` stores the last event, so it stays stale after a missed one. */
export function useSystemColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToAppearance, () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'
  )
}

export function useAppColorScheme(): ColorScheme {
  return use(ColorSchemeContext)
}

/** For props that take a colour value. Views use the token classes instead. */
export function usePalette(): Palette {
  return PALETTES[useAppColorScheme()]
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH
}

/** True on a small phone, and on any phone with large text. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < REGULAR_LAYOUT_MIN_WIDTH
}
