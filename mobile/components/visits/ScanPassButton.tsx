import type { ReactNode } from 'react'

export function ScanPassButton(): ReactNode {
  return null
}
