import type { Invoice } from '@oriel/contract/invoices/schemas'

export function sumAmountCents(invoices: Invoice[]): number {
  return invoices.reduce((sum, { amountCents }) => sum + amountCents, 0)
}
