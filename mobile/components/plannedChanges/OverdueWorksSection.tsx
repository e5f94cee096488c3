import type { ReactNode } from 'react'

export function OverdueWorksSection(): ReactNode {
  return null
}
