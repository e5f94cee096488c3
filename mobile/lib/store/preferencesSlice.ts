import type { Locale } from '@oriel/contract/fields'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export const APPEARANCES = ['system', 'light', 'dark'] as const
export type Appearance = (typeof APPEARANCES)[number]

/** Settings of the device. They are kept at sign-out. */
export type PreferencesState = {
  appearance: Appearance
  /** The language while signed out. Null follows the device. */
  locale: Locale | null
}

const initialState: PreferencesState = { appearance: 'system', locale: null }

export const { reducer: preferencesReducer, actions: preferenceActions } = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    changed: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload
    })
  }
})
