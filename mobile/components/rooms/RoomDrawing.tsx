import type { Room } from '@oriel/contract/rooms/schemas'
import { memo, type ReactNode } from 'react'
import Svg, { Circle, Path, Rect } from 'react-native-svg'

import { PALETTES } from '@/constants/theme'

type Props = { room: Pick<Room, 'capacity' | 'equipment'> }
type Layout = {
  table: { x: number; y: number; width: number; height: number; rx: number }
  seats: { cx: number; cy: number; r: number }[]
}

// The drawing's background is always the dark hero colour. Its view box is 100 by 100.
const PALETTE = PALETTES.dark
const MAX_SEATS = { round: 6, long: 18, theatre: 40 }

function getRoundTableLayout(seatCount: number): Layout {
  return {
    table: { x: 36, y: 36, width: 28, height: 28, rx: 14 },
    seats: Array.from({ length: seatCount }, (_, index) => {
      const angle = ((index + 0.5) / seatCount) * 2 * Math.PI
      return { cx: 50 + 22 * Math.cos(angle), cy: 50 + 22 * Math.sin(angle), r: 4.6 }
    })
  }
}

function getLongTableLayout(seatCount: number): Layout {
  const seatPitch = 54 / Math.ceil(seatCount / 2)
  return {
    table: { x: 24, y: 41, width: 56, height: 18, rx: 6 },
    seats: Array.from({ length: seatCount }, (_, index) => ({
      cx: 25 + (Math.floor(index / 2) + 0.5) * seatPitch,
      cy: index % 2 === 0 ? 34 : 66,
      r: Math.min(4.2, seatPitch * 0.38)
    }))
  }
}

function getTheatreLayout(seatCount: number): Layout {
  return {
    table: { x: 22, y: 41, width: 7, height: 18, rx: 2.5 },
    seats: Array.from({ length: seatCount }, (_, index) => {
      const column = index % 8
      const aisleWidth = column < 4 ? 0 : 5
      return { cx: 41 + Math.floor(index / 8) * 9, cy: 23 + column * 7 + aisleWidth, r: 2.5 }
    })
  }
}

function getLayout(capacity: number): Layout {
  if (capacity <= MAX_SEATS.round) return getRoundTableLayout(capacity)
  if (capacity <= MAX_SEATS.long) return getLongTableLayout(capacity)
  return getTheatreLayout(Math.min(capacity, MAX_SEATS.theatre))
}

/** A schematic floor plan, derived from the room's capacity and equipment. */
export const RoomDrawing = memo(function RoomDrawing({ room }: Props): ReactNode {
  const { table, seats } = getLayout(room.capacity)
  const hasDisplay = room.equipment.includes('screen') || room.equipment.includes('projector')
  const white = PALETTE['on-hero']
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
      <Rect x={10} y={12} width={80} height={76} rx={7} fill={white} opacity={0.08} />
      <Path d="M24 12h52" stroke={PALETTE.brass} strokeWidth={2.4} strokeLinecap="round" />
      {hasDisplay && (
        <Path d="M15 38v24" stroke={white} strokeWidth={2.4} strokeLinecap="round" opacity={0.7} />
      )}
      <Rect {...table} fill={white} opacity={0.24} />
      {seats.map((seat, index) => (
        <Circle key={index} {...seat} fill={white} opacity={0.6} />
      ))}
    </Svg>
  )
})
