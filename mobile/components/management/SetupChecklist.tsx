import type { ReactNode } from 'react'

export function SetupChecklist(): ReactNode {
  return null
}
