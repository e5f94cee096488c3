import { ApiError } from '@oriel/contract/errors'
import { useEffect } from 'react'

import { NetworkError } from '@/lib/api/request'
import { showErrorToast } from '@/lib/toast'

import { useRuntime } from './runtime'

export function useBackgroundErrorToasts(): void {
  const { backgroundErrors$ } = useRuntime()
  useEffect(() => {
    const subscription = backgroundErrors$.subscribe(({ error, retry }) => {
      // The offline banner shows a network error, and the affected view shows a refusal.
      const isShownElsewhere =
        error instanceof NetworkError || (error instanceof ApiError && error.status < 500)
      if (!isShownElsewhere) showErrorToast(error, retry)
    })
    return () => subscription.unsubscribe()
  }, [backgroundErrors$])
}
