import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { useAppNavigation } from '@/hooks/navigation'
import { useCacheVisit, useVisits } from '@/hooks/visits/visits'

type Props = { groupId: string; selectedId: string }

/** Switches between the passes of one invitation. */
export function GroupPassChips({ groupId, selectedId }: Props): ReactNode {
  const navigation = useAppNavigation()
  const cacheVisit = useCacheVisit()
  const groupVisits = useVisits({ groupId }).data ?? []

  function selectVisit(visit: Visit): void {
    cacheVisit(visit)
    navigation.setParams({ visitId: visit.id })
  }

  return (
    <ChipRow>
      {[...groupVisits]
        .sort((first, second) => first.visitorName.localeCompare(second.visitorName))
        .map((visit) => (
          <Chip
            key={visit.id}
            label={visit.visitorName}
            isSelected={visit.id === selectedId}
            onPress={() => selectVisit(visit)}
          />
        ))}
    </ChipRow>
  )
}
