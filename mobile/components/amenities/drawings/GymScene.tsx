import type { ReactNode } from 'react'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath } from './paths'
import { Skyline } from './Skyline'
import { Stroke } from './Stroke'

const WINDOW_PANES = createGridPath({
  x: 16,
  y: 16,
  cellWidth: 69,
  cellHeight: 136,
  gap: 4,
  columnCount: 4
})

export function GymScene(): ReactNode {
  return (
    <>
      <Path d={WINDOW_PANES} fill={COLORS.white} opacity={0.05} />
      <Skyline baseline={152} />
      <Rect y={164} width={320} height={36} fill={COLORS.shadow} />

      {/* Ceiling light */}
      <Path d="M122 28h60l46 148H76z" fill={COLORS.brass} opacity={0.08} />
      <Ellipse cx={152} cy={176} rx={76} ry={8} fill={COLORS.brass} opacity={0.14} />
      <Stroke d="M132 0v26M172 0v26" color={COLORS.steel} width={1} />
      <Stroke d="M122 27h60" color={COLORS.brass} width={3} />

      {/* Rack, bench and barbell */}
      <Stroke d="M124 175V64h56v111M116 176h16M172 176h16" color={COLORS.furnitureLit} width={5} />
      <Stroke d="M140 152l-3 24M164 152l3 24" color={COLORS.steel} width={3} />
      <Rect x={131} y={143} width={42} height={9} rx={4.5} fill={COLORS.linen} />
      <Stroke d="M82 102h140" color={COLORS.linen} width={3.5} />
      <G fill={COLORS.brass}>
        <Rect x={107} y={78} width={9} height={48} rx={3.5} />
        <Rect x={97.5} y={84} width={8} height={36} rx={3.5} />
        <Rect x={90} y={92} width={6} height={20} rx={3} />
        <Rect x={188} y={78} width={9} height={48} rx={3.5} />
        <Rect x={198.5} y={84} width={8} height={36} rx={3.5} />
        <Rect x={208} y={92} width={6} height={20} rx={3} />
      </G>

      {/* Rings and kettlebells */}
      <Stroke d="M44 0v56M66 0v56" color={COLORS.steel} width={1.5} />
      <G fill="none" stroke={COLORS.brass} strokeWidth={2.5}>
        <Circle cx={44} cy={64} r={7.5} />
        <Circle cx={66} cy={64} r={7.5} />
      </G>
      <Stroke d="M38 160c-4-16 18-16 14 0M63 166c-3-12 13-12 10 0" color={COLORS.steel} width={3} />
      <Path d="M38 179a12.5 12.5 0 1 1 14 0z" fill={COLORS.steel} />
      <Path d="M63 180a9 9 0 1 1 10 0z" fill={COLORS.linen} />

      {/* Treadmill */}
      <Stroke d="M284 168l-9-50M277 133h-26" color={COLORS.steel} width={4} />
      <Stroke d="M267 121l15-13" color={COLORS.green} width={5} />
      <Rect x={222} y={166} width={68} height={11} rx={5.5} fill={COLORS.furnitureLit} />
      <Stroke d="M228 166h50" color={COLORS.linen} />
      <Stroke d="M228 172h.1M284 172h.1" color={COLORS.shadow} width={4.5} />
    </>
  )
}
