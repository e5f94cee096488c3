import type { ReactNode } from 'react'

export function VisitorsDueTile(): ReactNode {
  return null
}
