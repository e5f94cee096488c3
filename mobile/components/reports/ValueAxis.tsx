import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tick } from '@/lib/reports/scales'

import { AxisLabel } from './AxisLabel'

type Props = { ticks: Tick[] }

/** Draws labelled grid lines behind its siblings. It overhangs its parent by half a label. */
export function ValueAxis({ ticks }: Props): ReactNode {
  return (
    <View className="absolute -bottom-2.5 -top-2.5 left-0 right-0 flex-col-reverse justify-between">
      {ticks.map(({ value, label }) => (
        <View key={value} className="h-5 flex-row items-center">
          <AxisLabel text={label} className="w-14 pr-1.5 text-right" />
          <View className={`h-px flex-1 ${value === 0 ? 'bg-field' : 'bg-line'}`} />
        </View>
      ))}
    </View>
  )
}
