import type { ReactNode } from 'react'
import { Ellipse, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath } from './paths'
import { Stroke } from './Stroke'

const WALL_SLATS = createGridPath({
  x: 113,
  y: 0,
  cellWidth: 4,
  cellHeight: 164,
  gap: 3.5,
  columnCount: 13
})

function Armchair({ x }: { x: number }): ReactNode {
  return (
    <G transform={`translate(${x} 0)`}>
      <Stroke d="M12 164l-3 14M60 164l3 14" color={COLORS.brass} width={2.5} />
      <Rect x={8} y={108} width={56} height={50} rx={14} fill={COLORS.furnitureLit} />
      <Rect x={23} y={123} width={26} height={22} rx={6} fill={COLORS.brass} />
      <Rect x={10} y={143} width={52} height={13} rx={5} fill={COLORS.linen} />
      <Stroke d="M6 137v15a8 8 0 0 0 8 8h44a8 8 0 0 0 8-8v-15" color={COLORS.steel} width={11} />
    </G>
  )
}

export function BusinessLoungeScene(): ReactNode {
  return (
    <>
      <Path d={WALL_SLATS} fill={COLORS.white} opacity={0.06} />
      <Rect y={164} width={320} height={36} fill={COLORS.shadow} />
      <Ellipse cx={160} cy={179} rx={130} ry={10} fill={COLORS.white} opacity={0.05} />

      {/* Bookshelves */}
      <Path d="M38 52V30h6v22zM53 52V28h5v24zM70 86V66h6v20zM85 86V63h6v23z" fill={COLORS.steel} />
      <Path d="M45 52V34h7v18zM77 86V69h7v17zM38 86v-5h22v5z" fill={COLORS.blue} opacity={0.75} />
      <Path d="M65 52l-6-19 5-1.5 6 19zM41 80v-4h17v4z" fill={COLORS.brass} />
      <Path d="M82 52c-5-6-2-10 1-12v-5h4v5c3 2 6 6 1 12z" fill={COLORS.linen} />
      <Stroke d="M32 53.5h66M32 87.5h66" color={COLORS.furnitureLit} width={3} />

      {/* Framed picture */}
      <Rect
        x={224}
        y={30}
        width={62}
        height={54}
        rx={2}
        fill={COLORS.shadow}
        stroke={COLORS.steel}
        strokeWidth={2}
      />
      <Stroke d="M268 47h.1" color={COLORS.red} width={13} />
      <Path d="M230 78l17-30 17 30z" fill={COLORS.blue} opacity={0.7} />
      <Path d="M250 78l15-19 15 19z" fill={COLORS.furnitureLit} />

      {/* Pendant lamp */}
      <Path d="M142 58h36l40 121H102z" fill={COLORS.amber} opacity={0.1} />
      <Ellipse cx={160} cy={179} rx={58} ry={6} fill={COLORS.amber} opacity={0.15} />
      <Stroke d="M160 0v40" color={COLORS.steel} width={1.5} />
      <Stroke d="M160 58h.1" color={COLORS.white} width={11} />
      <Path d="M140 58a20 20 0 0 1 40 0z" fill={COLORS.brass} />

      {/* Table with a laptop and a cup */}
      <Stroke d="M142 149l-6 30M178 149l6 30" color={COLORS.steel} width={2.5} />
      <Stroke d="M131 147h58" color={COLORS.brass} width={4} />
      <Rect
        x={137}
        y={123}
        width={28}
        height={19}
        rx={2}
        fill={COLORS.blue}
        stroke={COLORS.linen}
        strokeWidth={2}
      />
      <Stroke d="M134 143.5h34" color={COLORS.white} width={2.5} />
      <Path d="M174 136h10v5a4 4 0 0 1-4 4h-2a4 4 0 0 1-4-4z" fill={COLORS.white} />
      <Stroke
        d="M184 138c4 0 4 4 0 4M179 132c-3-4 3-6 0-11"
        color={COLORS.white}
        width={1.2}
        opacity={0.7}
      />

      <Armchair x={42} />
      <Armchair x={206} />
    </>
  )
}
