import { addMonths, getMonth } from '@oriel/contract/invoices/rules'
import { addDays, toInstant } from '@oriel/contract/time'
import {
  billedItems,
  documentCounters,
  type InvoiceParties,
  invoices
} from '@oriel/server/db/schema/invoices'
import { payments } from '@oriel/server/db/schema/payments'
import { runBilling } from '@oriel/server/features/invoices/drafts'
import { type InvoiceRow, listDrafts } from '@oriel/server/features/invoices/invoices'
import {
  allocateCreditNoteNumber,
  formatDocumentNumber
} from '@oriel/server/features/invoices/numbers'
import { getCurrentParties } from '@oriel/server/features/invoices/parties'
import type { Viewer } from '@oriel/server/lib/viewer'
import { eq, sql } from 'drizzle-orm'

import { TEST_LOGINS } from '../testLogins'
import { getDemoCompanyId, seedCharges } from './invoicesCharges'
import type { Seed } from './seed'

const PAST_MONTH_COUNT = 11
const PAYMENT_TERM_DAYS = 14
/** The current month's invoices are at most this old, so they are never overdue. */
const CURRENT_INVOICE_MAX_AGE_DAYS = 6
const CREDITED_INVOICE = { domain: 'kestrel', monthsAgo: 3 }

/** Every other invoice is paid in full. */
const PAID_SHARES: [domain: string, monthsAgo: number, share: number][] = [
  ['halden', 0, 0],
  ['kestrel', 0, 0],
  ['hartwig', 0, 0],
  ['vantage', 0, 0],
  ['sable', 0, 0.5],
  ['vantage', 1, 0],
  ['hartwig', 1, 0.6],
  ['lumen', 1, 1.02],
  [CREDITED_INVOICE.domain, CREDITED_INVOICE.monthsAgo, 0]
]

/** Issues the real run's drafts in bulk, without the mail and notification of each invoice. */
class InvoiceSeeder {
  private readonly lastNumbersByYear = new Map<string, number>()
  private readonly partiesByCompany = new Map<string, InvoiceParties>()
  private readonly viewer: Viewer

  constructor(private readonly seed: Seed) {
    this.viewer = seed.getViewer(TEST_LOGINS.management)
  }

  async seedYear(): Promise<void> {
    const { context, today } = this.seed
    for (let monthsAgo = PAST_MONTH_COUNT; monthsAgo >= 0; monthsAgo--) {
      const firstDay = `${addMonths(getMonth(today), -monthsAgo)}-01`
      const recentDay = addDays(today, -CURRENT_INVOICE_MAX_AGE_DAYS)
      const issueDate = monthsAgo === 0 && recentDay > firstDay ? recentDay : firstDay
      const shares = PAID_SHARES.filter((entry) => entry[1] === monthsAgo).map(
        ([domain, , share]) => [getDemoCompanyId(this.seed, domain), share] as const
      )
      const issued = await this.issueMonth(issueDate, new Map(shares))
      if (monthsAgo === CREDITED_INVOICE.monthsAgo) await this.creditAndReissue(issued)
    }
    await context.database
      .insert(documentCounters)
      .values([...this.lastNumbersByYear].map(([series, lastValue]) => ({ series, lastValue })))
    await runBilling(context, this.viewer, addMonths(getMonth(today), 1))
  }

  private async getParties(companyId: string): Promise<InvoiceParties> {
    const parties =
      this.partiesByCompany.get(companyId) ??
      (await getCurrentParties(this.seed.context, this.viewer, companyId))
    this.partiesByCompany.set(companyId, parties)
    return parties
  }

  private allocateNumber(issueDate: string): string {
    const year = issueDate.slice(0, 4)
    const value = (this.lastNumbersByYear.get(year) ?? 0) + 1
    this.lastNumbersByYear.set(year, value)
    return formatDocumentNumber(year, value)
  }

  private async issueMonth(
    issueDate: string,
    paidShares: Map<string, number>
  ): Promise<InvoiceRow[]> {
    const { context } = this.seed
    await runBilling(context, this.viewer, getMonth(issueDate))
    const issued: InvoiceRow[] = []
    for (const draft of await listDrafts(context, this.viewer)) {
      issued.push({
        ...draft,
        number: this.allocateNumber(issueDate),
        parties: await this.getParties(draft.companyId),
        paidCents: Math.round(draft.amountCents * (paidShares.get(draft.companyId) ?? 1))
      })
    }
    await context.database.execute(sql`
      update invoices set
        number = issued.number,
        parties = issued.parties,
        issue_date = ${issueDate},
        due_date = ${addDays(issueDate, PAYMENT_TERM_DAYS)},
        paid_cents = least(issued."paidCents", amount_cents),
        state = case when issued."paidCents" >= amount_cents then 'paid' else 'unpaid' end
      from jsonb_to_recordset(${JSON.stringify(issued)})
        as issued(id uuid, number text, parties jsonb, "paidCents" bigint)
      where invoices.id = issued.id`)
    await this.insertPayments(issued, addDays(issueDate, 5))
    return issued
  }

  private async insertPayments(issued: InvoiceRow[], date: string): Promise<void> {
    const { context, now, timeZone } = this.seed
    const cardPayer = this.seed.getViewer(TEST_LOGINS.admin)
    const paidAt = toInstant(date, '10:24', timeZone)
    const rows = issued
      .filter(({ paidCents }) => paidCents > 0)
      .map((invoice): typeof payments.$inferInsert => ({
        invoiceId: invoice.id,
        method: 'transfer',
        status: 'captured',
        amountCents: invoice.paidCents,
        excessCents: Math.max(0, invoice.paidCents - invoice.amountCents),
        description: `Invoice ${invoice.number}`,
        reference: invoice.number,
        createdBy: this.viewer.userId,
        at: paidAt < now ? paidAt : now,
        ...(invoice.companyId === cardPayer.companyId && {
          method: 'card',
          reference: `pay_${invoice.id.replaceAll('-', '').slice(0, 26)}`,
          cardLast4: '4242',
          createdBy: cardPayer.userId
        })
      }))
    await context.database.insert(payments).values(rows)
  }

  private async creditAndReissue(issued: InvoiceRow[]): Promise<void> {
    const { context } = this.seed
    const companyId = getDemoCompanyId(this.seed, CREDITED_INVOICE.domain)
    for (const { id, periodStart } of issued.filter((invoice) => invoice.companyId === companyId)) {
      const date = addDays(periodStart, 2)
      const number = await allocateCreditNoteNumber(context, date)
      const creditNote = { number, date, reason: 'Reissued with a later due date' }
      await context.database
        .update(invoices)
        .set({ state: 'credited', creditNote })
        .where(eq(invoices.id, id))
      await context.database.delete(billedItems).where(eq(billedItems.invoiceId, id))
      await this.issueMonth(date, new Map())
    }
  }
}

export async function seedInvoices(seed: Seed): Promise<void> {
  await seedCharges(seed)
  await new InvoiceSeeder(seed).seedYear()
}
