import type { ReactNode } from 'react'
import { View } from 'react-native'

import { RowGroup } from '@/components/common/RowGroup'
import { Text } from '@/components/common/Text'

type Props = { rows: [label: string, value: string | null][] }

/** A label and its value per row. A row without a value is left out. */
export function DetailRows({ rows }: Props): ReactNode {
  return (
    <RowGroup>
      {rows
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible className="flex-row gap-4 py-2.5">
            <Text color="muted" className="max-w-[50%]">
              {label}
            </Text>
            <Text variant="strong" className="flex-1 text-right">
              {value}
            </Text>
          </View>
        ))}
    </RowGroup>
  )
}
