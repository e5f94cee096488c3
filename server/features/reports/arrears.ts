import type { Report } from '@oriel/contract/reports/schemas'
import { and, count, desc, eq, gt, lt, sql } from 'drizzle-orm'

import type { Context } from '../../context'
import { invoices } from '../../db/schema/invoices'
import { companies } from '../../db/schema/people'
import { isOpenInvoice } from '../invoices/invoices'
import { sumBy } from './sumBy'

/** Inclusive days after the due date. */
const AGE_BANDS = [
  { minDays: 1, maxDays: 30 },
  { minDays: 31, maxDays: 60 },
  { minDays: 61, maxDays: 90 },
  { minDays: 91, maxDays: null }
]

type Arrears = Report['arrears']['total']

function sumArrears(rows: Arrears[]): Arrears {
  return { overdueCents: sumBy(rows, 'overdueCents'), invoiceCount: sumBy(rows, 'invoiceCount') }
}

export async function getArrears({ database }: Context, today: string): Promise<Report['arrears']> {
  const { amountCents, paidCents, dueDate } = invoices
  const isOverdue = and(isOpenInvoice, lt(dueDate, today), gt(amountCents, paidCents))
  const figures = {
    overdueCents: sql`sum(${amountCents} - ${paidCents})`.mapWith(Number),
    invoiceCount: count()
  }
  const byDueDate = await database
    .select({ ...figures, ageDays: sql<number>`${today}::date - ${dueDate}` })
    .from(invoices)
    .where(isOverdue)
    .groupBy(dueDate)
  const byCompany = await database
    .select({ ...figures, id: companies.id, name: companies.name })
    .from(invoices)
    .innerJoin(companies, eq(companies.id, invoices.companyId))
    .where(isOverdue)
    .groupBy(companies.id)
    .orderBy(desc(figures.overdueCents), companies.name)
  const byAge = AGE_BANDS.map(({ minDays, maxDays }) => {
    const rows = byDueDate.filter(
      ({ ageDays }) => ageDays >= minDays && ageDays <= (maxDays ?? Infinity)
    )
    return { minDays, maxDays, ...sumArrears(rows) }
  })
  return { total: sumArrears(byAge), byAge, byCompany }
}
