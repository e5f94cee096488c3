import type { ReactNode } from 'react'

export default function BookingsScreen(): ReactNode {
  return null
}
