import { randomUUID } from 'node:crypto'

import type { AuditAction, AuditChanges } from '@oriel/contract/audit/schemas'
import { ApiError, assertNoFieldErrors, commonErrors } from '@oriel/contract/errors'
import {
  type BillingAccount,
  type Charge,
  type ChargeInput,
  type NewCharge,
  validateChargeInput
} from '@oriel/contract/invoices/charges'
import { invoiceErrors } from '@oriel/contract/invoices/schemas'
import { addDays } from '@oriel/contract/time'
import {
  and,
  eq,
  exists,
  getTableColumns,
  gte,
  isNull,
  lte,
  not,
  or,
  type SQL,
  sql
} from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { billedItems, charges, invoices } from '../../db/schema/invoices'
import { companies } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { getTower, getTowerDate } from '../tower/tower'
import { chargeKindOrder } from './billableItems'
import { runBillingTransaction } from './billingTransaction'
import { refreshDrafts } from './drafts'
import { isIssuedInvoice } from './invoices'

/** An invoiced one-off leaves the list after this many days, which keeps the list short. */
const INVOICED_ONE_OFF_LISTING_DAYS = 90

function getIsInvoicedFilter({ database }: Context): SQL {
  return exists(
    database
      .select({ id: invoices.id })
      .from(billedItems)
      .innerJoin(invoices, eq(invoices.id, billedItems.invoiceId))
      .where(
        and(eq(billedItems.sourceId, charges.id), eq(charges.kind, 'one_off'), isIssuedInvoice)
      )
  )
}

export function selectCharges(context: Context, filter: SQL | undefined): Promise<Charge[]> {
  const isInvoiced = getIsInvoicedFilter(context).mapWith(Boolean)
  return context.database
    .select({ ...getTableColumns(charges), isInvoiced })
    .from(charges)
    .where(filter)
    .orderBy(chargeKindOrder, charges.startDate, charges.description)
}

async function getCharge(context: Context, id: string): Promise<Charge> {
  return getRowOrNotFound(await selectCharges(context, eq(charges.id, id)))
}

async function getEditableCharge(context: Context, id: string): Promise<Charge> {
  const charge = await getCharge(context, id)
  if (charge.isInvoiced) throw new ApiError(invoiceErrors.charge_already_billed)
  return charge
}

async function assertCompanyExists({ database }: Context, companyId: string): Promise<void> {
  if ((await database.$count(companies, eq(companies.id, companyId))) === 0) {
    throw new ApiError(commonErrors.not_found)
  }
}

export async function listCharges(context: Context, companyId: string): Promise<Charge[]> {
  await assertCompanyExists(context, companyId)
  const cutoffDate = addDays(await getTowerDate(context), -INVOICED_ONE_OFF_LISTING_DAYS)
  const isListed = or(gte(charges.startDate, cutoffDate), not(getIsInvoicedFilter(context)))
  return selectCharges(context, and(eq(charges.companyId, companyId), isListed))
}

export async function listBillingAccounts(context: Context): Promise<BillingAccount[]> {
  const { defaultVatBasisPoints, paymentTermDays } = await getTower(context)
  const today = await getTowerDate(context)
  const isArchived = sql<boolean>`${companies.archivedAt} is not null`
  const rows = await context.database
    .select({
      id: companies.id,
      name: companies.name,
      monthlyNetCents: sql`coalesce(sum(${charges.netCents}), 0)`.mapWith(Number),
      hasBillingDetails: sql<boolean>`${companies.legalName} <> '' and ${companies.billingAddress} <> ''`,
      isArchived
    })
    .from(companies)
    .leftJoin(
      charges,
      and(
        eq(charges.companyId, companies.id),
        not(eq(charges.kind, 'one_off')),
        lte(charges.startDate, today),
        or(isNull(charges.endDate), gte(charges.endDate, today))
      )
    )
    .groupBy(companies.id)
    .orderBy(isArchived, companies.name)
  return rows.map((row) => ({ ...row, defaultVatBasisPoints, paymentTermDays }))
}

async function toChargeValues(
  context: Context,
  input: ChargeInput
): Promise<Required<ChargeInput>> {
  assertNoFieldErrors(validateChargeInput(input))
  return {
    ...input,
    vatBasisPoints: input.vatBasisPoints ?? (await getTower(context)).defaultVatBasisPoints,
    endDate: input.kind === 'one_off' ? null : input.endDate
  }
}

async function recordChargeChange(
  context: Context,
  viewer: Viewer,
  charge: Charge,
  entry: { action: AuditAction; changes?: AuditChanges }
): Promise<void> {
  const rows = await context.database
    .select({ name: companies.name })
    .from(companies)
    .where(eq(companies.id, charge.companyId))
  await recordAuditEntry(context, {
    ...entry,
    actorId: viewer.userId,
    entity: 'charge',
    entityId: charge.id,
    label: `${getRowOrNotFound(rows).name} · ${charge.description}`
  })
  await refreshDrafts(context, viewer, eq(invoices.companyId, charge.companyId))
}

export function createCharge(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), companyId, ...input }: NewCharge
): Promise<Charge> {
  return runBillingTransaction(context, async (context) => {
    const { database } = context
    const { userId } = viewer
    if (await isCreateRetry(database, charges, { id, userId })) return getCharge(context, id)
    await assertCompanyExists(context, companyId)
    const values = await toChargeValues(context, input)
    await database.insert(charges).values({ ...values, id, companyId, createdBy: userId })
    const charge = await getCharge(context, id)
    await recordChargeChange(context, viewer, charge, { action: 'created' })
    return charge
  })
}

export function updateCharge(
  context: Context,
  viewer: Viewer,
  id: string,
  input: ChargeInput
): Promise<Charge> {
  return runBillingTransaction(context, async (context) => {
    const before = await getEditableCharge(context, id)
    // A monthly charge and a one-off keep different records of what was billed.
    const changesRecurrence = (before.kind === 'one_off') !== (input.kind === 'one_off')
    assertNoFieldErrors(changesRecurrence ? { kind: 'invalid' } : {})
    const values = await toChargeValues(context, input)
    await context.database.update(charges).set(values).where(eq(charges.id, id))
    const after = { ...before, ...values }
    const changes = getAuditChanges(before, values)
    await recordChargeChange(context, viewer, after, { action: 'updated', changes })
    return after
  })
}

export function deleteCharge(context: Context, viewer: Viewer, id: string): Promise<void> {
  return runBillingTransaction(context, async (context) => {
    const charge = await getEditableCharge(context, id)
    await context.database.delete(charges).where(eq(charges.id, id))
    await recordChargeChange(context, viewer, charge, { action: 'deleted' })
  })
}
