import type { VisitFilter } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'

import { QueryView } from '@/components/common/QueryView'
import { RowGroup } from '@/components/common/RowGroup'
import { Skeleton } from '@/components/common/Skeleton'
import { Text } from '@/components/common/Text'
import { useFormatter } from '@/hooks/tower'
import { useOpenVisit, useVisits } from '@/hooks/visits/visits'

import { VisitRow } from './VisitRow'

type Props = { filter: VisitFilter; emptyText: string; maxRowCount: number }

/** The first rows of a list, for a side column. */
export function VisitPreviewList({ filter, emptyText, maxRowCount }: Props): ReactNode {
  const openVisit = useOpenVisit()
  const query = useVisits({ ...filter, date: useFormatter().today })
  if (query.data?.length === 0)
    return (
      <Text variant="small" color="muted">
        {emptyText}
      </Text>
    )
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {(visits) => (
        <RowGroup>
          {visits.slice(0, maxRowCount).map((visit) => (
            <VisitRow
              key={visit.id}
              visit={visit}
              showsDate
              hasAvatar={false}
              onPress={openVisit}
            />
          ))}
        </RowGroup>
      )}
    </QueryView>
  )
}
