import { memo, type ReactNode } from 'react'
import Svg, { Line, Path, Rect } from 'react-native-svg'

import { type ColorToken, PALETTES } from '@/constants/theme'

type Props = {
  floorCount: number
  /** One level or several. */
  litLevel: number | number[]
  litColor: ColorToken
  proportion?: 'card' | 'tall'
}

const WIDTH = 126
const HEIGHTS = { card: 162, tall: 288 }
const FACADE = { left: 29, right: 103, firstRowTop: 18, baseHeight: 9 }
const WINDOW = { lefts: [33, 50, 67, 84], width: 15 }
const ROW_COUNT = { min: 12, max: 24 }

// The drawing's background is always the dark hero colour.
const PALETTE = PALETTES.dark

type FloorMarkerProps = { top: number; height: number; color: string }

/** The glow and the leader line of a single lit floor. */
function FloorMarker({ top, height, color }: FloorMarkerProps): ReactNode {
  const middle = top + height / 2
  return (
    <>
      <Rect
        x={FACADE.left - 3}
        y={top - 3.5}
        width={80}
        height={height + 7}
        rx={5}
        fill={color}
        opacity={0.24}
      />
      <Line
        x1={1}
        y1={middle}
        x2={24}
        y2={middle}
        stroke={color}
        strokeWidth={1}
        strokeDasharray="2 3"
      />
    </>
  )
}

/** The tower with lit floors. A tower with more floors than rows is drawn to scale. */
export const TowerDrawing = memo(function TowerDrawing({
  floorCount,
  litLevel,
  litColor,
  proportion = 'card'
}: Props): ReactNode {
  const height = HEIGHTS[proportion]
  const rowCount = Math.min(ROW_COUNT.max, Math.max(ROW_COUNT.min, floorCount))
  const rowPitch = (height - FACADE.firstRowTop - FACADE.baseHeight) / rowCount
  const windowHeight = rowPitch - 2.6
  const litRows = [litLevel].flat().map((level) => {
    const rowFromBottom = Math.round((level / Math.max(floorCount, level)) * rowCount)
    return rowCount - Math.max(1, rowFromBottom)
  })
  const markedRow = litRows.length === 1 ? litRows[0] : undefined

  function getWindowPath(includesWindow: (row: number, column: number) => boolean): string {
    return Array.from({ length: rowCount }, (_, row) =>
      WINDOW.lefts
        .filter((_left, column) => includesWindow(row, column))
        .map(
          (left) =>
            `M${left} ${FACADE.firstRowTop + row * rowPitch}h${WINDOW.width}v${windowHeight}h-${WINDOW.width}z`
        )
        .join('')
    ).join('')
  }

  const white = PALETTE['on-hero']
  const light = PALETTE[litColor]
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${height}`}
      preserveAspectRatio="xMaxYMax meet">
      <Path
        d={`M9 ${height}v-34h20v34zM${FACADE.right} ${height}v-56h22v56z`}
        fill={white}
        opacity={0.06}
      />
      <Path
        d={`M${FACADE.left} 14L${FACADE.right} 2V${height}H${FACADE.left}z`}
        fill={white}
        opacity={0.09}
      />
      <Path d={getWindowPath(() => true)} fill={white} opacity={0.13} />
      <Path
        d={getWindowPath((row, column) => (row * 3 + column * 2) % 5 < 2)}
        fill={white}
        opacity={0.14}
      />
      <Line
        x1={FACADE.left}
        y1={14}
        x2={FACADE.right}
        y2={2}
        stroke={PALETTE.brass}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {markedRow !== undefined && (
        <FloorMarker
          top={FACADE.firstRowTop + markedRow * rowPitch}
          height={windowHeight}
          color={light}
        />
      )}
      {litRows.length > 0 && (
        <Path d={getWindowPath((row) => litRows.includes(row))} fill={light} />
      )}
    </Svg>
  )
})
