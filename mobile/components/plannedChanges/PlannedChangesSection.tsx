import type { ReactNode } from 'react'

export function PlannedChangesSection(): ReactNode {
  return null
}
