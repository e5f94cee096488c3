import type { ChargeKind } from '@oriel/contract/invoices/charges'
import { addDays } from '@oriel/contract/time'
import { charges } from '@oriel/server/db/schema/invoices'
import { parkingEntitlements, units } from '@oriel/server/db/schema/office'
import { getViewerCompanyId } from '@oriel/server/lib/viewer'

import { TEST_LOGINS } from '../testLogins'
import type { Seed } from './seed'

type DemoCharge = [
  companyId: string | null,
  kind: ChargeKind,
  description: string,
  netCents: number,
  startDate: string | null
]

const BASE_RENT_CENTS_PER_M2 = 2400
const RENT_CENTS_PER_M2_AND_LEVEL = 55
const SERVICE_CENTS_PER_M2 = 640
const PARKING_BAY_CENTS = 21_000

const ONE_OFFS: [domain: string, description: string, netCents: number, daysAgo: number][] = [
  ['halden', 'Replacement access cards (2)', 5000, 35],
  ['halden', 'Weekend air conditioning', 34_000, 130],
  ['kestrel', 'Rooftop garden hire', 120_000, 70],
  ['lumen', 'Goods lift attendant', 48_000, 33],
  ['solenne', 'Deep clean of level 20', 86_000, 200]
]

export function getDemoCompanyId(seed: Seed, domain: string): string {
  return getViewerCompanyId(seed.getViewer(`admin@${domain}.example`))
}

export async function seedCharges(seed: Seed): Promise<void> {
  const { database } = seed.context
  const unitRows = await database.select().from(units)
  const demoCharges: DemoCharge[] = []
  for (const { companyId, unitNumber, level, areaM2, leaseStart } of unitRows) {
    const rentCents = areaM2 * (BASE_RENT_CENTS_PER_M2 + level * RENT_CENTS_PER_M2_AND_LEVEL)
    const serviceCents = areaM2 * SERVICE_CENTS_PER_M2
    demoCharges.push(
      [companyId, 'rent', `Rent, unit ${unitNumber} (${areaM2}\u00a0m²)`, rentCents, leaseStart],
      [companyId, 'service_charge', `Service charge, unit ${unitNumber}`, serviceCents, leaseStart]
    )
  }
  for (const { companyId, bayNumber } of await database.select().from(parkingEntitlements)) {
    const unit = unitRows.find((row) => row.companyId === companyId)
    if (!bayNumber || !unit) continue
    const description = `Parking bay ${bayNumber}`
    demoCharges.push([companyId, 'parking', description, PARKING_BAY_CENTS, unit.leaseStart])
  }
  for (const [domain, description, netCents, daysAgo] of ONE_OFFS) {
    const date = addDays(seed.today, -daysAgo)
    demoCharges.push([getDemoCompanyId(seed, domain), 'one_off', description, netCents, date])
  }

  const newTenantId = getDemoCompanyId(seed, 'tessel')
  const createdBy = seed.getViewer(TEST_LOGINS.management).userId
  await database.insert(charges).values(
    demoCharges.flatMap(([companyId, kind, description, netCents, startDate]) => {
      if (!companyId || !startDate || companyId === newTenantId) return []
      return { companyId, kind, description, netCents, startDate, vatBasisPoints: 1900, createdBy }
    })
  )
}
