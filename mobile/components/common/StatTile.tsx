import type { ReactNode } from 'react'

import { Card } from './Card'
import { Text } from './Text'

type Props = {
  /** Undefined while loading. */
  value?: number | string
  label: string
  detail?: string
  onPress?: () => void
}

/** Place tiles in a `flex-row flex-wrap gap-2.5` view. */
export function StatTile({ value, label, detail, onPress }: Props): ReactNode {
  return (
    <Card onPress={onPress} className="grow basis-[104px] gap-0.5 !px-3 !py-3">
      <Text variant="title">{value ?? '–'}</Text>
      <Text variant={detail ? 'label' : 'caption'} color={detail ? 'text' : 'muted'}>
        {label}
      </Text>
      {detail ? (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  )
}
