import type { ReactNode } from 'react'

export default function ServicesScreen(): ReactNode {
  return null
}
