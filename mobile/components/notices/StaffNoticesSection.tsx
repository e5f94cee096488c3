import type { ReactNode } from 'react'

export function StaffNoticesSection(): ReactNode {
  return null
}
