import { and, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { documentCounters, invoices } from '../../db/schema/invoices'
import { isIssuedInvoice } from './invoices'

export function formatDocumentNumber(series: string, value: number): string {
  return `${series}-${String(value).padStart(4, '0')}`
}

async function allocateNumber({ database }: Context, series: string): Promise<string> {
  const rows = await database
    .insert(documentCounters)
    .values({ series, lastValue: 1 })
    .onConflictDoUpdate({
      target: documentCounters.series,
      set: { lastValue: sql`${documentCounters.lastValue} + 1` }
    })
    .returning()
  return formatDocumentNumber(series, getSingleRow(rows).lastValue)
}

export async function isNumberTaken({ database }: Context, number: string): Promise<boolean> {
  const hasNumber = and(isIssuedInvoice, sql`lower(${invoices.number}) = lower(${number})`)
  return (await database.$count(invoices, hasNumber)) > 0
}

/** `2027-0012`. Skips a number of this series that an external invoice already has. */
export async function allocateInvoiceNumber(context: Context, issueDate: string): Promise<string> {
  let number: string
  do number = await allocateNumber(context, issueDate.slice(0, 4))
  while (await isNumberTaken(context, number))
  return number
}

/** `CN-2027-0001` */
export function allocateCreditNoteNumber(context: Context, date: string): Promise<string> {
  return allocateNumber(context, `CN-${date.slice(0, 4)}`)
}
