import type { ReactNode } from 'react'
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg'

import { COLORS } from './drawingColors'
import { createGridPath } from './paths'
import { Skyline } from './Skyline'
import { Stroke } from './Stroke'

const RAILING_PANES = createGridPath({
  x: 1,
  y: 136,
  cellWidth: 38,
  cellHeight: 28,
  gap: 2,
  columnCount: 8
})
const LIGHT_BULBS = 'M166 79h.1M185 85h.1M205 87h.1M225 84h.1M245 77h.1M263 66h.1'

export function RooftopGardenScene(): ReactNode {
  return (
    <>
      <Stroke
        d="M26 26h.1M58 14h.1M150 20h.1M186 34h.1M222 14h.1M300 22h.1"
        color={COLORS.white}
        opacity={0.55}
      />
      <Circle cx={112} cy={36} r={20} fill={COLORS.white} opacity={0.05} />
      <Path d="M114 25a11 11 0 1 0 8 16 9.5 9.5 0 0 1-8-16z" fill={COLORS.linen} />
      <Skyline baseline={164} />
      <Path d={RAILING_PANES} fill={COLORS.white} opacity={0.06} />
      <Stroke d="M0 135h320" color={COLORS.steel} width={1.5} opacity={0.7} />
      <Rect y={164} width={320} height={36} fill={COLORS.shadow} />

      {/* Pergola */}
      <Ellipse cx={214} cy={178} rx={62} ry={7} fill={COLORS.amber} opacity={0.13} />
      <Stroke d="M150 177V65M278 177V46" color={COLORS.steel} width={3.5} />
      <Stroke d="M140 66l148-22" color={COLORS.brass} width={4} />
      <Stroke d="M150 68q66 38 128-18" color={COLORS.steel} width={1} />
      <Stroke d={LIGHT_BULBS} color={COLORS.amber} width={14} opacity={0.2} />
      <Stroke d={LIGHT_BULBS} color={COLORS.amber} width={5.5} />

      {/* Table and chairs */}
      <Stroke d="M198 145h32M214 145v32M206 178h16" color={COLORS.linen} width={3} />
      <Stroke
        d="M171 136l4 22h17l2 20M175 158l-3 20M257 136l-4 22h-17l-2 20M253 158l3 20"
        color={COLORS.brass}
        width={2.5}
      />
      <Path d="M205 135h5v8h-5zM218 135h5v8h-5z" fill={COLORS.white} opacity={0.7} />

      {/* Tree and planters */}
      <G fill={COLORS.darkGreen}>
        <Circle cx={52} cy={98} r={21} />
        <Circle cx={88} cy={96} r={22} />
        <Circle cx={68} cy={76} r={25} />
      </G>
      <G fill={COLORS.green} fillOpacity={0.45}>
        <Circle cx={74} cy={73} r={18} />
        <Circle cx={92} cy={93} r={16} />
        <Circle cx={54} cy={95} r={12} />
      </G>
      <Stroke d="M70 154V94M70 126l15-19M70 116l-12-13" color={COLORS.linen} width={3} />
      <Path
        d="M120 160c-12-6-15-16-14-24 9 4 13 13 14 24zM121 160c-6-14-4-26 1-34 6 10 5 22-1 34zM122 160c2-11 7-18 16-21 0 9-5 17-16 21z"
        fill={COLORS.green}
      />
      <Stroke d="M52 152h.1M62 150h.1M80 151h.1M89 153h.1" color={COLORS.darkGreen} width={13} />
      <Stroke d="M52 149h.1M62 146h.1M81 147h.1M90 150h.1" color={COLORS.red} width={3} />
      <Path d="M42 154h56l-4 26H46z" fill={COLORS.furnitureLit} />
      <Path d="M110 160h22l-3 20h-16z" fill={COLORS.steel} />
      <Path
        d="M278 150c2-9 8-12 14-12-1 7-6 12-14 12zM278 132c-2-8-7-11-13-11 1 7 5 11 13 11zM278 116c2-8 7-11 13-11-1 7-5 11-13 11zM278 100c-2-7-6-9-11-9 1 6 4 9 11 9z"
        fill={COLORS.green}
        opacity={0.8}
      />
    </>
  )
}
