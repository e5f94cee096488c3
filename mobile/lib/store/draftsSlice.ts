import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

/** JSON values by key, such as `chat.<conversation id>`. */
export type DraftsState = Record<string, unknown>

export const { reducer: draftsReducer, actions: draftActions } = createSlice({
  name: 'drafts',
  initialState: {} as DraftsState,
  reducers: {
    saved(state, { payload }: PayloadAction<{ key: string; value: unknown }>) {
      state[payload.key] = payload.value
    },
    cleared(state, { payload: key }: PayloadAction<string>) {
      delete state[key]
    }
  }
})
