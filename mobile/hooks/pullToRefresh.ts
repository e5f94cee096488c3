import { useState } from 'react'

/** Shows the spinner for a refresh that the user started, and not for a background refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): {
  refreshing: boolean
  onRefresh: () => void
} {
  const [refreshing, setRefreshing] = useState(false)
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true)
      void refresh().finally(() => setRefreshing(false))
    }
  }
}
