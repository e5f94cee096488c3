import { useCallback } from 'react'

import { draftActions } from '@/lib/store/draftsSlice'

import { useAppSelector, useRuntime } from './runtime'

export type Draft<Value> = {
  value: Value | undefined
  save: (value: Value) => void
  clear: () => void
}

/** A JSON value that survives leaving the screen, a restart and an expired session. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { store } = useRuntime()
  return {
    value: useAppSelector(({ drafts }) => drafts[key] as Value | undefined),
    save: useCallback(
      (value) => void store.dispatch(draftActions.saved({ key, value })),
      [store, key]
    ),
    clear: useCallback(() => void store.dispatch(draftActions.cleared(key)), [store, key])
  }
}
