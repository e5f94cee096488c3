import { users } from '@oriel/server/db/schema/people'
import { moveOutCompany } from '@oriel/server/features/management/moveOutCompany'
import { createCompany } from '@oriel/server/features/management/saveCompany'
import { createUser } from '@oriel/server/features/team/createUser'
import { notInArray } from 'drizzle-orm'

import { TEST_LOGINS } from '../testLogins'
import { MINUTES_PER_DAY, type Seed } from './seed'

const NEVER_SIGNED_IN_EMAILS = [TEST_LOGINS.newMember, 'viktor@halden.example']

const FORMER_PEOPLE = [
  { name: 'Bettina Lorenz', email: 'admin@larkspur.example', role: 'admin' },
  { name: 'Chidi Eze', email: 'member@larkspur.example', role: 'member' }
] as const

async function seedFormerTenant(seed: Seed): Promise<void> {
  const manager = seed.getViewer(TEST_LOGINS.management)
  const moveInContext = seed.getContextAt(seed.getPastInstant(400 * MINUTES_PER_DAY))
  const { id: companyId } = await createCompany(moveInContext, manager, {
    name: 'Larkspur Media',
    legalName: 'Larkspur Media GmbH',
    billingAddress: 'Hafenstraße 12, 20359 Hamburg',
    billingEmail: 'billing@larkspur.example'
  })
  for (const person of FORMER_PEOPLE) {
    await createUser(moveInContext, manager, { ...person, companyId, staffDesk: null })
  }
  const moveOutContext = seed.getContextAt(seed.getPastInstant(45 * MINUTES_PER_DAY))
  await moveOutCompany(moveOutContext, manager, companyId, {})
}

export async function seedManagement(seed: Seed): Promise<void> {
  await seedFormerTenant(seed)
  await seed.context.database
    .update(users)
    .set({ emailVerified: true })
    .where(notInArray(users.email, NEVER_SIGNED_IN_EMAILS))
}
