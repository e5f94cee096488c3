import { type Context, runInTransaction } from '@oriel/server/context'
import { acquireTransactionLock } from '@oriel/server/db/queries'
import { notifications } from '@oriel/server/db/schema/notifications'
import { getTower } from '@oriel/server/features/tower/tower'
import { lt, sql } from 'drizzle-orm'

import { seedConversations } from './chat'
import { seedDirectory } from './directory'
import { seedManagement } from './management'
import { seedUnitStatuses } from './office'
import { createSeed, MINUTES_PER_DAY, type Seed } from './seed'
import { seedPlannedChanges } from './plannedChanges'
import { seedNotifications } from './notifications'
import { seedNotices } from './notices'
import { seedRequests } from './requests'
import { seedRooms } from './rooms'
import { seedVisits } from './visits'
import { seedAmenities } from './amenities'
import { seedMemberships } from './memberships'
import { seedImports } from './imports'
import { seedInvoices } from './invoices'
import { seedReportHistory } from './reports'

const ACTIVITY_SEEDERS: ((seed: Seed) => Promise<void>)[] = [
  seedManagement,
  seedUnitStatuses,
  seedConversations,
  seedPlannedChanges,
  seedNotices,
  seedRequests,
  seedRooms,
  seedVisits,
  seedAmenities,
  seedMemberships,
  seedInvoices,
  seedReportHistory,
  seedImports,
  seedNotifications
]

/** Adds history, dated from the clock's current time, to the directory of the demo tower. */
export async function seedActivity(context: Context): Promise<void> {
  const seed = await createSeed(context)
  for (const seedFeature of ACTIVITY_SEEDERS) await seedFeature(seed)
  await context.database
    .update(notifications)
    .set({ readAt: sql`${notifications.at}` })
    .where(lt(notifications.at, seed.getPastInstant(MINUTES_PER_DAY / 4)))
}

export function seedDemoTower(context: Context): Promise<void> {
  return runInTransaction(context, async (context) => {
    // Two dev servers can start on the same empty database.
    await acquireTransactionLock(context.database, 'seed')
    if ((await getTower(context)).isDemo) return
    await seedDirectory(context)
    await seedActivity(context)
  })
}
