import type { ReactNode } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath, isScatteredCell } from './paths'
import { Stroke } from './Stroke'

const FACADE = {
  x: 105,
  y: -4,
  cellWidth: 16,
  cellHeight: 8,
  gap: 2.8,
  columnCount: 6,
  rowCount: 3
}
const FACADE_WINDOWS = createGridPath(FACADE)
const LIT_WINDOWS = createGridPath({ ...FACADE, includesCell: isScatteredCell })
const LOCKERS = createGridPath({
  x: 36,
  y: 114,
  cellWidth: 14,
  cellHeight: 13,
  gap: 2,
  columnCount: 3,
  rowCount: 4
})

/** A section through the street, with the tower's entrance above and the lower level below. */
export function LowerLevelScene(): ReactNode {
  return (
    <>
      <G fill={COLORS.white}>
        <Path d="M100 0h120v60H100z" opacity={0.09} />
        <Path d="M68 60V26h32v34zM220 60V12h36v48z" opacity={0.05} />
        <Path d={FACADE_WINDOWS} opacity={0.13} />
        <Path d={LIT_WINDOWS} opacity={0.16} />
      </G>
      <Path d="M147 40h12v20h-12zM161 40h12v20h-12z" fill={COLORS.brass} opacity={0.55} />
      <Stroke d="M136 37h48" color={COLORS.brass} />
      <Stroke d="M46 38h.1M278 38h.1" color={COLORS.darkGreen} width={22} />
      <Stroke d="M46 60V40M278 60V40" color={COLORS.steel} />

      {/* The hall and its lights */}
      <Rect y={60} width={320} height={140} fill={COLORS.shadow} />
      <Stroke d="M0 60h320" color={COLORS.steel} width={1.5} />
      <Rect x={28} y={74} width={264} height={102} rx={6} fill={COLORS.background} />
      <Path d="M112 78h28l26 98H86zM216 78h28l34 98h-96z" fill={COLORS.brass} opacity={0.1} />
      <Stroke d="M112 78h28M216 78h28" color={COLORS.brass} width={3} />

      {/* Parcel lockers */}
      <Path d={LOCKERS} fill={COLORS.furnitureLit} />
      <Rect x={52} y={129} width={14} height={13} fill={COLORS.brass} />
      <Rect x={49} y={86} width={20} height={20} rx={5} fill={COLORS.blue} />
      <Stroke d="M56 101V91h4a3 3 0 0 1 0 6h-4" color={COLORS.shadow} />

      {/* Bicycle */}
      <G fill="none" stroke={COLORS.linen} strokeWidth={2}>
        <Circle cx={106} cy={162} r={13} />
        <Circle cx={146} cy={162} r={13} />
      </G>
      <Stroke
        d="M106 162l12-20h22l-16 20zM124 162l-8-25M146 162l-8-28"
        color={COLORS.green}
        width={2.5}
      />
      <Stroke d="M111 136h10M138 134h6c4 0 4 6 0 6" color={COLORS.white} width={2.5} />

      {/* Car */}
      <Path
        d="M176 162v-8c0-5 4-7 9-8l15-3 13-13c2-2 5-3 8-3h29c4 0 7 1 9 4l11 12c8 1 14 4 14 10v9a4 4 0 0 1-4 4H180a4 4 0 0 1-4-4z"
        fill={COLORS.linen}
      />
      <Path d="M207 143l10-10 4-1h13v11zM238 132h12l5 2 8 9h-25z" fill={COLORS.furniture} />
      <Stroke d="M179 152h6" color={COLORS.white} width={4} />
      <Stroke d="M279 151h3" color={COLORS.red} width={4} />
      <Stroke d="M199 165h.1M262 165h.1" color={COLORS.shadow} width={22} />
      <Stroke d="M199 165h.1M262 165h.1" color={COLORS.steel} width={10} />
      <Stroke d="M28 176.5h264" color={COLORS.furnitureLit} width={1.5} />
    </>
  )
}
