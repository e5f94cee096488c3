import { Temporal } from 'temporal-polyfill'

import type { FieldErrors } from '../validation'
import type { InvoiceLine, TransferInput } from './schemas'

const BASIS_POINTS_PER_UNIT = 10_000

export type DateRange = { startDate: string; endDate: string }
export type VatTotal = { vatBasisPoints: number; netCents: number; vatCents: number }
export type InvoiceTotals = { netCents: number; vatTotals: VatTotal[]; amountCents: number }

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length)
}

export function addMonths(month: string, months: number): string {
  return Temporal.PlainYearMonth.from(month).add({ months }).toString()
}

export function getMonthRange(month: string): DateRange {
  const { daysInMonth } = Temporal.PlainYearMonth.from(month)
  return { startDate: `${month}-01`, endDate: `${month}-${daysInMonth}` }
}

/** Rent is billed at most one month in advance. */
export function getLatestBillableMonth(today: string): string {
  return addMonths(getMonth(today), 1)
}

/** Returns `cents * numerator / denominator`, rounded half up, without floating-point error. */
function scaleCents(cents: number, numerator: number, denominator: number): number {
  const doubledProduct = 2n * BigInt(cents) * BigInt(numerator)
  return Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)))
}

function sumCents(amounts: number[]): number {
  return amounts.reduce((sum, cents) => sum + cents, 0)
}

/** `range` lies within one month. */
function countDays({ startDate, endDate }: DateRange): number {
  return Number(endDate.slice(-2)) - Number(startDate.slice(-2)) + 1
}

export function prorateCents(monthlyCents: number, range: DateRange, month: DateRange): number {
  return scaleCents(monthlyCents, countDays(range), countDays(month))
}

export function getNetCents(grossCents: number, vatBasisPoints: number): number {
  return scaleCents(grossCents, BASIS_POINTS_PER_UNIT, BASIS_POINTS_PER_UNIT + vatBasisPoints)
}

function calculateVatTotal(lines: InvoiceLine[], vatBasisPoints: number): VatTotal {
  const netPricedLines = lines.filter(({ grossCents }) => grossCents === null)
  const netPricedCents = sumCents(netPricedLines.map(({ netCents }) => netCents))
  const addedVatCents = scaleCents(netPricedCents, vatBasisPoints, BASIS_POINTS_PER_UNIT)
  // A price that includes VAT must arrive in the total unchanged.
  const includedVatCents = sumCents(
    lines.map(({ grossCents, netCents }) => (grossCents === null ? 0 : grossCents - netCents))
  )
  return {
    vatBasisPoints,
    netCents: sumCents(lines.map(({ netCents }) => netCents)),
    vatCents: addedVatCents + includedVatCents
  }
}

/** VAT is rounded once per rate, not per line. */
export function calculateTotals(lines: InvoiceLine[]): InvoiceTotals {
  const rates = [...new Set(lines.map(({ vatBasisPoints }) => vatBasisPoints))]
  const vatTotals = rates
    .sort((a, b) => b - a)
    .map((rate) =>
      calculateVatTotal(
        lines.filter(({ vatBasisPoints }) => vatBasisPoints === rate),
        rate
      )
    )
  const netCents = sumCents(vatTotals.map((total) => total.netCents))
  const vatCents = sumCents(vatTotals.map((total) => total.vatCents))
  return { netCents, vatTotals, amountCents: netCents + vatCents }
}

export function validateTransferInput({ receivedDate }: TransferInput, today: string): FieldErrors {
  return receivedDate && receivedDate > today ? { receivedDate: 'transfer_in_future' } : {}
}

/** `DE89 3704 0044 …` */
export function formatIban(iban: string): string {
  return iban.replace(/\s/g, '').replace(/(.{4})(?=.)/g, '$1 ')
}
