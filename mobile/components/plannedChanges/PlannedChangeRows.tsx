import type { PlannedChange } from '@oriel/contract/plannedChanges/schemas'
import { type ReactNode, useState } from 'react'

import { RowGroup } from '@/components/common/RowGroup'

import { PlannedChangeRow } from './PlannedChangeRow'
import { PlannedChangeSheet } from './PlannedChangeSheet'

type Props = { changes: PlannedChange[] }

/** A short list whose rows open their details. */
export function PlannedChangeRows({ changes }: Props): ReactNode {
  const [openId, setOpenId] = useState<string>()
  return (
    <>
      <RowGroup>
        {changes.map((change) => (
          <PlannedChangeRow key={change.id} change={change} onPress={() => setOpenId(change.id)} />
        ))}
      </RowGroup>
      {openId && <PlannedChangeSheet changeId={openId} onClose={() => setOpenId(undefined)} />}
    </>
  )
}
