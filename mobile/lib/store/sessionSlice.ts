import type { CurrentUser } from '@oriel/contract/auth/schemas'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type SessionState = {
  /** Null while signed out or expired. */
  user: CurrentUser | null
  /** The user who owns the drafts and the outbox. It outlives an expired session. */
  ownerId: string | null
  /** True from a sign-out until the server has confirmed it. */
  isRevocationPending: boolean
}

const initialState: SessionState = { user: null, ownerId: null, isRevocationPending: false }

export const { reducer: sessionReducer, actions: sessionActions } = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: user }: PayloadAction<CurrentUser>) => ({
      ...initialState,
      user,
      ownerId: user.id
    }),
    userUpdated(state, { payload: user }: PayloadAction<CurrentUser>) {
      if (state.user?.id === user.id) Object.assign(state.user, user)
    },
    expired: (state) => ({ ...state, user: null }),
    signedOut: () => ({ ...initialState, isRevocationPending: true }),
    revocationSent: (state) => ({ ...state, isRevocationPending: false })
  }
})
