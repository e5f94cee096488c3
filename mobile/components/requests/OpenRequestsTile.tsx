import type { ReactNode } from 'react'

export function OpenRequestsTile(): ReactNode {
  return null
}
