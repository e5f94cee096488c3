import type { ReactNode } from 'react'

import { type QueryState, QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'

type Props<Data> = { title: string; query: QueryState<Data>; children: (data: Data) => ReactNode }

/** Shows the loading and error states under `title`, until `children` can render their own screen. */
export function ScreenLoader<Data>({ title, query, children }: Props<Data>): ReactNode {
  return (
    <QueryView query={query} renderFallback={(state) => <Screen title={title}>{state}</Screen>}>
      {children}
    </QueryView>
  )
}
