import { randomUUID } from 'node:crypto'

import type { Context } from '@oriel/server/context'
import { accessRules, parkingEntitlements, units, verandas } from '@oriel/server/db/schema/office'
import { companies, users } from '@oriel/server/db/schema/people'
import { tower } from '@oriel/server/db/schema/tower'

import {
  DEMO_COMPANIES,
  DEMO_STAFF,
  type DemoCompany,
  EXTRA_MEMBERS,
  VACANT_AREAS_BY_UNIT
} from './directoryData'

const TOWER_ADDRESS = 'Meridianplatz 1, 60311 Frankfurt am Main'
const WORKING_DAYS = [1, 2, 3, 4, 5]
const LOWEST_VERANDA_LEVEL = 10

const COMPANY_ACCESS = [
  { zone: 'floor', opensAt: '00:00', closesAt: '00:00' },
  { zone: 'rooftop', opensAt: '07:00', closesAt: '22:00' },
  { zone: 'lower_level', opensAt: '05:00', closesAt: '01:00' },
  { zone: 'lounge', opensAt: '11:00', closesAt: '20:00' }
] as const

async function insertUnits(
  { database, clock }: Context,
  companyId: string | null,
  areasByUnit: Record<string, number>
): Promise<void> {
  const year = new Date(clock.now()).getUTCFullYear()
  const lease = companyId ? { leaseStart: `${year - 3}-04-01`, leaseEnd: `${year + 4}-03-31` } : {}
  const statusUpdatedAt = `${year - 3}-04-01T07:00:00.000Z`
  for (const [unitNumber, areaM2] of Object.entries(areasByUnit)) {
    const unitId = randomUUID()
    const level = parseInt(unitNumber)
    await database
      .insert(units)
      .values({ id: unitId, companyId, level, unitNumber, areaM2, statusUpdatedAt, ...lease })
    if (level < LOWEST_VERANDA_LEVEL) continue
    await database.insert(verandas).values([
      { unitId, type: 'covered', areaM2: Math.round(areaM2 / 17.5) },
      { unitId, type: 'open', areaM2: Math.round(areaM2 / 11) }
    ])
  }
}

async function insertCompany(context: Context, company: DemoCompany, index: number): Promise<void> {
  const { database } = context
  const [domain, name, adminName, memberName, areasByUnit] = company
  const companyId = randomUUID()
  await database.insert(companies).values({
    id: companyId,
    name,
    legalName: `${name} GmbH`,
    billingAddress: TOWER_ADDRESS,
    billingEmail: `billing@${domain}.example`
  })
  const extraMembers = EXTRA_MEMBERS.filter(({ email }) => email.endsWith(`@${domain}.example`))
  await database
    .insert(users)
    .values([
      { companyId, role: 'admin', name: adminName, email: `admin@${domain}.example` },
      { companyId, role: 'member', name: memberName, email: `member@${domain}.example` },
      ...extraMembers.map((member) => ({ ...member, companyId, role: 'member' as const }))
    ])
  await insertUnits(context, companyId, areasByUnit)
  await database.insert(parkingEntitlements).values([
    { companyId, kind: 'assigned', bayNumber: `B2-${index + 3}` },
    { companyId, kind: 'on_street', plate: `KLM ${471 + index}` }
  ])
  await database.insert(accessRules).values(COMPANY_ACCESS.map((rule) => ({ ...rule, companyId })))
}

/** Seeds the tower, its companies, people and units, with no activity. Tests start from this. */
export async function seedDirectory(context: Context): Promise<void> {
  await context.database.update(tower).set({
    name: 'Meridian Tower',
    address: TOWER_ADDRESS,
    timeZone: 'Europe/Berlin',
    floorCount: 20,
    emergencyPhone: '+49 69 90009 112',
    deskHours: {
      reception: { opensAt: '07:00', closesAt: '19:00', weekdays: [...WORKING_DAYS, 6] },
      facilities: { opensAt: '06:00', closesAt: '22:00', weekdays: [...WORKING_DAYS, 6, 7] },
      management: { opensAt: '08:00', closesAt: '18:00', weekdays: WORKING_DAYS }
    },
    legalName: 'Meridian Tower Verwaltungs GmbH',
    legalAddress: TOWER_ADDRESS,
    vatId: 'DE123456789',
    bankName: 'Mainufer Bank',
    iban: 'DE89370400440532013000',
    bic: 'MAUFDEFFXXX',
    isDemo: true
  })
  await context.database
    .insert(users)
    .values(DEMO_STAFF.map((person) => ({ ...person, role: 'staff' as const })))
  for (const [index, company] of DEMO_COMPANIES.entries())
    await insertCompany(context, company, index)
  await insertUnits(context, null, VACANT_AREAS_BY_UNIT)
}
