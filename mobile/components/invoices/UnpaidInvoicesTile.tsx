import type { ReactNode } from 'react'

export function UnpaidInvoicesTile(): ReactNode {
  return null
}
