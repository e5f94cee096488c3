import type { ReactNode } from 'react'

export function VisitsPane(): ReactNode {
  return null
}
