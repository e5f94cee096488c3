import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { AxisLabel } from './AxisLabel'

const CHARACTER_WIDTH = 7
const LABEL_GAP = 8

type Props = { labels: string[] }

/** Centres a label under every column, or under every nth if they would overlap. */
export function CategoryAxis({ labels }: Props): ReactNode {
  const [axisWidth, setAxisWidth] = useState(0)
  const width = Math.max(...labels.map(({ length }) => length)) * CHARACTER_WIDTH + LABEL_GAP
  const columnWidth = axisWidth / labels.length
  const stride = Math.ceil(width / columnWidth)
  const isShown = (index: number): boolean =>
    axisWidth > 0 && index % stride === Math.floor((stride - 1) / 2)
  return (
    <View
      className="mt-1.5 h-5"
      onLayout={({ nativeEvent }) => setAxisWidth(nativeEvent.layout.width)}>
      {labels.map(
        (label, index) =>
          isShown(index) && (
            <View
              key={index}
              className="absolute"
              style={{ width, left: (index + 0.5) * columnWidth - width / 2 }}>
              <AxisLabel text={label} className="text-center" />
            </View>
          )
      )}
    </View>
  )
}
