import { ApiError } from '@oriel/contract/errors'
import type { ReactNode } from 'react'

import { ErrorState } from './ErrorState'
import { Skeleton } from './Skeleton'

/** The part of a query result that the kit needs. */
export type QueryState<Data = unknown> = {
  data: Data | undefined
  dataUpdatedAt: number
  error: Error | null
  refetch: () => Promise<unknown>
}

type Props<Data> = {
  query: QueryState<Data>
  skeleton?: ReactNode
  /** Wraps the loading and error states, for a view whose data renders its own `Screen`. */
  renderFallback?: (state: ReactNode) => ReactNode
  children: (data: Data) => ReactNode
}

/** Renders cached data even after a failed refetch, unless the server has withdrawn access to it. */
export function QueryView<Data>({
  query,
  skeleton = <Skeleton />,
  renderFallback,
  children
}: Props<Data>): ReactNode {
  const { data, error, refetch } = query
  const isWithdrawn = error instanceof ApiError && (error.status === 403 || error.status === 404)
  if (data !== undefined && !isWithdrawn) return children(data)
  const state = error ? <ErrorState error={error} onRetry={() => void refetch()} /> : skeleton
  return renderFallback ? renderFallback(state) : state
}
