import type { ReactNode } from 'react'
import { G, Path } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath, isScatteredCell } from './paths'

type Props = { baseline: number }

const TOWERS = [
  { x: 24, width: 26, height: 58 },
  { x: 72, width: 21, height: 80 },
  { x: 122, width: 31, height: 46 },
  { x: 176, width: 21, height: 68 },
  { x: 226, width: 26, height: 88 },
  { x: 274, width: 21, height: 54 }
]

const TOWER_PATH = TOWERS.map(
  ({ x, width, height }) => `M${x} 0v-${height}h${width}v${height}z`
).join('')

const WINDOW_PATH = TOWERS.map(({ x, width, height }) =>
  createGridPath({
    x: x + 4,
    y: 5 - height,
    cellWidth: 3,
    cellHeight: 3,
    gap: 2,
    columnCount: (width - 6) / 5,
    rowCount: Math.floor((height - 8) / 5),
    includesCell: (column, row) => isScatteredCell(column + x, row)
  })
).join('')

const DISTANT_PATH =
  'M16 0v-30h26v-12h24v14h22v-26h24v20h34v-28l20-8v44h26v-14h28v16h28v-38h20v28h36V0z'

/** The city, standing on `baseline`. */
export function Skyline({ baseline }: Props): ReactNode {
  return (
    <G transform={`translate(0 ${baseline})`} fill={COLORS.white}>
      <Path d={DISTANT_PATH} opacity={0.04} />
      <Path d={`${TOWER_PATH}M238 -88v-14h2v14z`} opacity={0.06} />
      <Path d={WINDOW_PATH} opacity={0.16} />
    </G>
  )
}
