import type { ReactNode } from 'react'

export function NextBookingSection(): ReactNode {
  return null
}
