import type { ReactNode } from 'react'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath, isScatteredCell } from './paths'
import { Stroke } from './Stroke'

const MOSAIC = {
  x: 0.75,
  y: 112,
  cellWidth: 6.5,
  cellHeight: 6.5,
  gap: 1.5,
  columnCount: 40,
  rowCount: 7
}
const TILES = createGridPath(MOSAIC)
const LIGHTER_TILES = createGridPath({ ...MOSAIC, includesCell: isScatteredCell })
const CENTRE_ARCH = 'M116 168V76a44 44 0 0 1 88 0v92'
const SIDE_ARCHES = 'M38 168V92a30 30 0 0 1 60 0v76M222 168V92a30 30 0 0 1 60 0v76'

export function SteamBathScene(): ReactNode {
  return (
    <>
      <Path d={TILES} fill={COLORS.blue} opacity={0.14} />
      <Path d={LIGHTER_TILES} fill={COLORS.blue} opacity={0.3} />
      <Stroke
        d="M22 34h.1M48 16h.1M70 40h.1M96 22h.1M128 12h.1M188 14h.1M222 32h.1M248 14h.1M272 42h.1M298 24h.1"
        color={COLORS.blue}
        width={2.5}
        opacity={0.8}
      />

      {/* Arches */}
      <Path d={SIDE_ARCHES + CENTRE_ARCH} fill={COLORS.shadow} />
      <G fill={COLORS.blue}>
        <Path d={SIDE_ARCHES} opacity={0.16} />
        <Path d={CENTRE_ARCH} opacity={0.26} />
        <Path d="M127 168V78a33 33 0 0 1 66 0v90" opacity={0.18} />
        <Path d="M138 168V80a22 22 0 0 1 44 0v88" opacity={0.2} />
      </G>
      <Stroke d={SIDE_ARCHES} color={COLORS.furnitureLit} />
      <Stroke d={CENTRE_ARCH} color={COLORS.brass} />
      <Rect y={168} width={320} height={32} fill={COLORS.shadow} />

      {/* Lanterns, benches and towels */}
      <Stroke d="M68 63v19M252 63v19" color={COLORS.steel} width={1} />
      <Stroke d="M68 89h.1M252 89h.1" color={COLORS.brass} width={26} opacity={0.14} />
      <Path d="M68 81l5 8-5 8-5-8zM252 81l5 8-5 8-5-8z" fill={COLORS.brass} />
      <Path d="M38 146h60v26H38zM222 146h60v26h-60z" fill={COLORS.furniture} />
      <Stroke d="M37 145h62M221 145h62" color={COLORS.steel} width={6} />
      <Stroke d="M58 135h.1M72 135h.1M65 123.5h.1" color={COLORS.white} width={13} opacity={0.92} />
      <Stroke
        d="M58 135a1.5 1.5 0 1 1 3 0 3 3 0 1 1-3-3.5M72 135a1.5 1.5 0 1 1 3 0 3 3 0 1 1-3-3.5M65 123.5a1.5 1.5 0 1 1 3 0 3 3 0 1 1-3-3.5"
        color={COLORS.steel}
        width={1}
      />
      <Path d="M240 133h24c0 6-5 9-8 9h-8c-3 0-8-3-8-9z" fill={COLORS.brass} />

      {/* Basin and steam */}
      <Ellipse cx={160} cy={180} rx={58} ry={7} fill={COLORS.blue} opacity={0.18} />
      <Path d="M153 152h14c0 14 2 20 12 24v4h-38v-4c10-4 12-10 12-24z" fill={COLORS.steel} />
      <Path d="M126 135h68c-2 14-16 21-34 21s-32-7-34-21z" fill={COLORS.linen} />
      <Ellipse cx={160} cy={135} rx={34} ry={5} fill={COLORS.white} />
      <Ellipse cx={160} cy={135} rx={29} ry={3} fill={COLORS.blue} />
      <Stroke
        d="M146 123c-9-13 9-19 0-33M160 121c-12-19 12-31 0-54M174 123c-9-13 9-19 0-33"
        color={COLORS.white}
        width={2.5}
        opacity={0.85}
      />
      <Stroke
        d="M92 52h52M78 62h44M186 100h54M204 110h52M10 104h40M270 66h44"
        color={COLORS.white}
        width={10}
        opacity={0.09}
      />
      <Circle cx={160} cy={32} r={3.5} fill={COLORS.brass} />
    </>
  )
}
