import type { ServerEvent, ServerEventType } from '@oriel/contract/events'
import { focusManager } from '@tanstack/react-query'
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useSyncExternalStore
} from 'react'
import { useSelector } from 'react-redux'
import type { BehaviorSubject } from 'rxjs'

import type { ConnectionStatus } from '@/lib/realtime/RealtimeClient'
import type { Runtime } from '@/lib/runtime'
import type { AppState } from '@/lib/store/store'

export const RuntimeContext = createContext<Runtime | undefined>(undefined)

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext)
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider')
  return runtime
}

export const useAppSelector = useSelector.withTypes<AppState>()

/** Re-renders when the selected value changes. `select` must return a primitive or stable value. */
export function useSubjectValue<Value, Selected>(
  subject: BehaviorSubject<Value>,
  select: (value: Value) => Selected
): Selected {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscription = subject.subscribe(onChange)
      return () => subscription.unsubscribe()
    },
    [subject]
  )
  return useSyncExternalStore(subscribe, () => select(subject.value))
}

export function useConnectionStatus(): ConnectionStatus {
  return useSubjectValue(useRuntime().realtime.status$, (status) => status)
}

/** True if the device has no network or the server cannot be reached. */
export function useIsOffline(): boolean {
  return useSubjectValue(useRuntime().realtime.status$, (status) => status === 'offline')
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
}

/** The server's time. It updates at least every 30 seconds. */
export function useNow(): string {
  return useSubjectValue(useRuntime().clock.now$, (now) => now)
}

/** For effects on the screen. Cache updates belong in `lib/events`. */
export function useServerEvent<Type extends ServerEventType>(
  type: Type,
  handler: (event: ServerEvent<Type>) => void
): void {
  const { realtime } = useRuntime()
  const handleEvent = useEffectEvent(handler)
  useEffect(() => {
    const subscription = realtime.events$.subscribe((event) => {
      if (event.type === type) handleEvent(event as ServerEvent<Type>)
    })
    return () => subscription.unsubscribe()
  }, [realtime, type])
}
