import { type ComponentType, type ReactNode, useEffect } from 'react'
import { BehaviorSubject } from 'rxjs'

import { ErrorState } from '@/components/common/ErrorState'
import { useSubjectValue } from '@/hooks/runtime'
import { NetworkError } from '@/lib/api/request'

type ComponentLoader<Props> = () => Promise<{ default: ComponentType<Props> }>

const loaders: (() => Promise<void>)[] = []

/** Loads every lazy component in the background, so that it later renders at once, also offline. */
export async function preloadLazyComponents(): Promise<void> {
  // A loaded module can append loaders, and the loop visits those too.
  for (const load of loaders) await load()
}

/** Unlike `React.lazy`, renders a preloaded module synchronously and can retry a failed download. */
export function createLazyComponent<Props extends object>(
  importModule: ComponentLoader<Props>,
  renderFallback?: (props: Props) => ReactNode
): ComponentType<Props> {
  const state$ = new BehaviorSubject<{ Component?: ComponentType<Props>; error?: Error }>({})

  async function loadComponent(): Promise<void> {
    if (state$.value.Component) return
    try {
      state$.next({ Component: (await importModule()).default })
    } catch (cause) {
      state$.next({ error: new NetworkError('loading a script failed', { cause }) })
    }
  }
  loaders.push(loadComponent)

  return function LazyComponent(props: Props): ReactNode {
    const { Component, error } = useSubjectValue(state$, (state) => state)
    useEffect(() => void loadComponent(), [])
    if (Component) return <Component {...props} />
    if (renderFallback) return renderFallback(props)
    return error ? <ErrorState error={error} onRetry={() => void loadComponent()} /> : null
  }
}
