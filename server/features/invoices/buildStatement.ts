import { calculateTotals, formatIban } from '@oriel/contract/invoices/rules'
import type { DocumentKind, InvoiceLine } from '@oriel/contract/invoices/schemas'

import type { InvoiceParties } from '../../db/schema/invoices'
import { getFormats } from '../../lib/formats'
import type { Statement } from '../../lib/pdf/renderStatement'
import type { InvoiceRow } from './invoices'
import { buildLetterhead, joinLines } from './parties'
import { DOCUMENT_TEXTS, getInvoiceTitle } from './texts'

function buildHeading(
  invoice: InvoiceRow,
  { locale, issuer }: InvoiceParties,
  kind: DocumentKind
): Pick<Statement, 'title' | 'facts' | 'note'> {
  const texts = DOCUMENT_TEXTS[locale]
  const { formatDate, formatDateRange, formatMoney } = getFormats(locale)
  const { number, creditNote } = invoice
  const period = formatDateRange(invoice.periodStart, invoice.periodEnd)
  if (kind === 'credit_note' && creditNote) {
    return {
      title: `${texts.creditNote} ${creditNote.number}`,
      facts: [
        [texts.date, formatDate(creditNote.date)],
        [texts.invoice, number],
        [texts.period, period]
      ],
      note: joinLines(texts.getCreditText(number, formatDate(invoice.issueDate)), creditNote.reason)
    }
  }
  return {
    title: number ? getInvoiceTitle(number, locale) : texts.draft,
    facts: [
      [texts.date, formatDate(invoice.issueDate)],
      [texts.period, period],
      [texts.dueDate, formatDate(invoice.dueDate)]
    ],
    note: joinLines(
      texts.getPaymentText(formatMoney(invoice.amountCents), formatDate(invoice.dueDate)),
      `${issuer.legalName} · IBAN ${formatIban(issuer.iban)}`,
      number && `${texts.reference}: ${number}`
    )
  }
}

/** A credit note repeats the invoice with every amount negated. */
export function buildStatement(
  invoice: InvoiceRow,
  parties: InvoiceParties,
  kind: DocumentKind
): Statement {
  const { locale, issuer, recipient } = parties
  const texts = DOCUMENT_TEXTS[locale]
  const { formatDateRange, formatMoney, formatRate } = getFormats(locale)
  const { netCents, vatTotals } = calculateTotals(invoice.lines)

  function formatAmount(cents: number): string {
    return formatMoney(kind === 'credit_note' && cents > 0 ? -cents : cents)
  }

  function buildRow(line: InvoiceLine): Statement['rows'][number] {
    const period = formatDateRange(line.startDate, line.endDate)
    return {
      description: line.description,
      detail: line.grossCents
        ? `${period} · ${formatMoney(line.grossCents)} ${texts.includingVat}`
        : period,
      rate: formatRate(line.vatBasisPoints),
      amount: formatAmount(line.netCents)
    }
  }

  const amount = formatAmount(invoice.amountCents)
  const statement: Statement = {
    ...buildLetterhead(issuer, locale),
    ...buildHeading(invoice, parties, kind),
    recipient: {
      name: recipient.legalName,
      details: joinLines(recipient.address, recipient.vatId && `${texts.vatId} ${recipient.vatId}`)
    },
    headings: { description: texts.description, rate: texts.vat, amount: texts.net },
    rows: invoice.lines.map(buildRow),
    subtotals: [
      [texts.netTotal, formatAmount(netCents)],
      ...vatTotals.map((total): [string, string] => [
        texts.getVatLabel(formatRate(total.vatBasisPoints), formatAmount(total.netCents)),
        formatAmount(total.vatCents)
      ])
    ],
    total: [texts.total, amount]
  }
  if (!invoice.isExternal) return statement
  // An external invoice has no lines, so its credit note shows only the total.
  return {
    ...statement,
    headings: { description: texts.description, rate: '', amount: texts.includingVat },
    rows: [{ description: getInvoiceTitle(invoice.number, locale), detail: '', rate: '', amount }],
    subtotals: []
  }
}
