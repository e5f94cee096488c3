import type { ChatSend } from '@oriel/contract/chat/frames'
import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type NewOutboxEntry = { frame: ChatSend; imageAspectRatio: number | null; queuedAt: string }

export type OutboxEntry = NewOutboxEntry & {
  /** The send order. It does not depend on the device's clock. */
  position: number
  /** The server's reason for refusing the message, or null while it is queued. */
  errorCode: string | null
}

export const { reducer: outboxReducer, actions: outboxActions } = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    queued(state, { payload }: PayloadAction<NewOutboxEntry>) {
      state.push({ ...payload, position: (state.at(-1)?.position ?? 0) + 1, errorCode: null })
    },
    errorChanged(
      state,
      { payload }: PayloadAction<{ clientId: string; errorCode: string | null }>
    ) {
      const entry = state.find(({ frame }) => frame.clientId === payload.clientId)
      if (entry) entry.errorCode = payload.errorCode
    },
    removed: (state, { payload: clientId }: PayloadAction<string>) =>
      state.filter(({ frame }) => frame.clientId !== clientId)
  }
})
