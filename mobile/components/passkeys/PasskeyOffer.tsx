import type { ReactNode } from 'react'

export function PasskeyOffer(): ReactNode {
  return null
}
