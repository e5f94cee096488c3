import type { ComponentProps, ReactNode } from 'react'

import { type QueryState, QueryView } from './QueryView'
import { Screen } from './Screen'

type Props<Data> = Omit<ComponentProps<typeof Screen>, 'query' | 'children'> & {
  query: QueryState<Data>
  skeleton?: ReactNode
  children: (data: Data) => ReactNode
}

/** Shows the loading and error states in a `Screen`, until `children` can render their own. */
export function ScreenLoader<Data>({
  query,
  skeleton,
  children,
  ...screenProps
}: Props<Data>): ReactNode {
  return (
    <QueryView
      query={query}
      skeleton={skeleton}
      renderFallback={(state) => <Screen {...screenProps}>{state}</Screen>}>
      {children}
    </QueryView>
  )
}
