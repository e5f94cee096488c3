import type { ReactNode } from 'react'
import { Path } from 'react-native-svg'

type Props = { d: string; color: string; width?: number; opacity?: number }

/** A line with round ends. A very short segment, such as `M8 8h.1`, draws a dot. */
export function Stroke({ d, color, width = 2, opacity }: Props): ReactNode {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  )
}
