import { getFinalLeaseEnd } from '@oriel/contract/management/rules'
import type { CompanyDetail } from '@oriel/contract/management/schemas'
import { getLocalDate } from '@oriel/contract/time'
import { eq } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isAnyId } from '../../db/queries'
import { accessRules, parkingEntitlements, units } from '../../db/schema/office'
import { companies, users } from '../../db/schema/people'
import type { Viewer } from '../../lib/viewer'
import { recordAuditEntry } from '../audit/recordAuditEntry'
import { closeCompanyBilling } from '../invoices/closeCompanyBilling'
import { lockUnits, type UnitRow } from '../office/unitRows'
import { listActiveUserIds } from '../people/people'
import { deactivateUsers } from '../team/leavers'
import { publishTeamChange } from '../team/users'
import { getTower } from '../tower/tower'
import { publishOfficeChange } from './changes'
import { getCompany, lockCompanyOrNotFound } from './companies'
import { resetUnitTenancy } from './tenancy'

async function getDefaultEndDate(context: Context, leasedUnits: UnitRow[]): Promise<string> {
  const { timeZone } = await getTower(context)
  return getFinalLeaseEnd(leasedUnits, getLocalDate(context.clock.now(), timeZone))
}

async function vacateUnits(context: Context, leasedUnits: UnitRow[]): Promise<void> {
  const unitIds = leasedUnits.map(({ id }) => id)
  await context.database
    .update(units)
    .set({ companyId: null, leaseStart: null, leaseEnd: null })
    .where(isAnyId(units.id, unitIds))
  await resetUnitTenancy(context, leasedUnits)
}

/** Returns the numbers of the released bays. */
async function releaseParking({ database }: Context, companyId: string): Promise<string[]> {
  const released = await database
    .delete(parkingEntitlements)
    .where(eq(parkingEntitlements.companyId, companyId))
    .returning({ bayNumber: parkingEntitlements.bayNumber })
  return released.flatMap(({ bayNumber }) => bayNumber ?? [])
}

/** Repeating it for a company that has moved out changes nothing. */
export function moveOutCompany(
  context: Context,
  viewer: Viewer,
  companyId: string,
  input: { endDate?: string }
): Promise<CompanyDetail> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    const company = await lockCompanyOrNotFound(context, companyId)
    if (company.archivedAt) return getCompany(context, viewer, companyId)

    const leasedUnits = await lockUnits(context, eq(units.companyId, companyId))
    const endDate = input.endDate ?? (await getDefaultEndDate(context, leasedUnits))
    const userIds = await listActiveUserIds(context, eq(users.companyId, companyId))
    await deactivateUsers(context, viewer, userIds, null)
    await closeCompanyBilling(context, viewer, companyId, endDate)
    await vacateUnits(context, leasedUnits)
    const bayNumbers = await releaseParking(context, companyId)
    await database.delete(accessRules).where(eq(accessRules.companyId, companyId))
    await database
      .update(companies)
      .set({ archivedAt: clock.now() })
      .where(eq(companies.id, companyId))

    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'company',
      entityId: companyId,
      action: 'archived',
      label: company.name,
      changes: {
        endDate: { from: null, to: endDate },
        unitNumbers: { from: leasedUnits.map(({ unitNumber }) => unitNumber), to: [] },
        bayNumbers: { from: bayNumbers, to: [] }
      }
    })
    await publishOfficeChange(context, [])
    await publishTeamChange(context, companyId)
    return getCompany(context, viewer, companyId)
  })
}
