import type { Locale } from '@oriel/contract/fields'
import { Appearance as SystemAppearance } from 'react-native'

import type { Appearance } from '../store/preferencesSlice'

export type SystemChrome = { appearance: Appearance; locale: Locale }

/** Applies the app's settings to what the platform draws: keyboards, pickers and scroll bars. */
export function applySystemChrome({ appearance }: SystemChrome): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance)
}
