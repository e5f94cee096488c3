import type { ReactNode } from 'react'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath } from './paths'
import { Stroke } from './Stroke'

const WALL = { x: -4, y: 0, cellWidth: 12, cellHeight: 168, gap: 1.5, columnCount: 25 }
const BOARDS = createGridPath(WALL)
const LIGHTER_BOARDS = createGridPath({ ...WALL, includesCell: (column) => (column * 3) % 5 < 2 })
const BENCH_FRONT = createGridPath({
  x: 0,
  y: 113,
  cellWidth: 168,
  cellHeight: 7,
  gap: 2,
  rowCount: 3
})
const STOVE_SLOTS = createGridPath({
  x: 229,
  y: 134,
  cellWidth: 3,
  cellHeight: 30,
  gap: 4,
  columnCount: 6
})

export function SaunaScene(): ReactNode {
  return (
    <>
      <Path d={BOARDS} fill={COLORS.amber} opacity={0.11} />
      <Path d={LIGHTER_BOARDS} fill={COLORS.amber} opacity={0.05} />
      <G fill={COLORS.amber} fillOpacity={0.08}>
        <Circle cx={248} cy={116} r={84} />
        <Circle cx={248} cy={116} r={60} />
        <Circle cx={248} cy={116} r={40} />
      </G>
      <Rect y={168} width={320} height={32} fill={COLORS.shadow} />

      {/* Benches */}
      <Rect y={108} width={168} height={60} fill={COLORS.shadow} opacity={0.75} />
      <Path d={BENCH_FRONT} fill={COLORS.amber} opacity={0.26} />
      <Stroke d="M0 70h158M0 81h158" color={COLORS.brass} width={7} opacity={0.5} />
      <Stroke d="M0 106h170M0 143h194" color={COLORS.brass} width={8} />
      <Path d="M40 147h6v31h-6zM176 147h6v31h-6z" fill={COLORS.brass} opacity={0.55} />

      {/* Towel, bucket and ladle */}
      <Path d="M62 104a4 4 0 0 1 4-4h28a4 4 0 0 1 4 4v28H62z" fill={COLORS.white} opacity={0.92} />
      <Path d="M62 123h36v2H62zM62 127h36v1H62z" fill={COLORS.steel} />
      <Stroke d="M148 122l16-24" color={COLORS.white} width={2.5} />
      <Path d="M130 118h28l-3 21h-22z" fill={COLORS.linen} />
      <Stroke d="M131.5 124h25M133 133h22" color={COLORS.furnitureLit} width={1.5} />

      {/* Thermometer and sand timer */}
      <Circle cx={124} cy={38} r={13} fill={COLORS.shadow} stroke={COLORS.brass} strokeWidth={2} />
      <Stroke d="M116 41a8.5 8.5 0 1 1 16 0" color={COLORS.steel} width={1} />
      <Stroke d="M124 39l5-6" color={COLORS.red} />
      <Stroke
        d="M78 26h16M78 50h16M80 26c0 12 12 12 12 24M92 26c0 12-12 12-12 24"
        color={COLORS.linen}
        width={1.5}
      />
      <Path d="M83 31h6l-3 5zM82 49l4-5 4 5z" fill={COLORS.amber} />

      {/* Stove */}
      <Stroke
        d="M232 90c-9-13 9-19 0-34M248 84c-11-17 11-28 0-50M264 90c-9-13 9-19 0-34"
        color={COLORS.white}
        width={2.5}
        opacity={0.5}
      />
      <Ellipse cx={248} cy={179} rx={46} ry={6} fill={COLORS.amber} opacity={0.16} />
      <Ellipse cx={248} cy={118} rx={22} ry={12} fill={COLORS.amber} />
      <G fill={COLORS.steel}>
        <Ellipse cx={231} cy={119} rx={8} ry={6} />
        <Ellipse cx={265} cy={119} rx={8} ry={6} />
        <Ellipse cx={257} cy={109} rx={8} ry={5.5} />
      </G>
      <Ellipse cx={248} cy={119} rx={8} ry={5.5} fill={COLORS.furnitureLit} />
      <Ellipse cx={239} cy={109} rx={8.5} ry={5.5} fill={COLORS.furnitureLit} />
      <Ellipse cx={248} cy={100.5} rx={7.5} ry={5} fill={COLORS.linen} />
      <Path d="M222 124h52v55h-6v-6h-40v6h-6z" fill={COLORS.furniture} />
      <Stroke d="M221 125h54" color={COLORS.linen} width={3} />
      <Path d={STOVE_SLOTS} fill={COLORS.amber} />
    </>
  )
}
