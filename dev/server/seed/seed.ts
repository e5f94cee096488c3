import { getAccessRole } from '@oriel/contract/roles'
import { addMinutes, getLocalDate } from '@oriel/contract/time'
import type { Context } from '@oriel/server/context'
import { units } from '@oriel/server/db/schema/office'
import { users } from '@oriel/server/db/schema/people'
import { getTower } from '@oriel/server/features/tower/tower'
import type { Viewer } from '@oriel/server/lib/viewer'

export const MINUTES_PER_DAY = 24 * 60

/** What a feature's seeder needs to call real operations as the demo tower's people. */
export type Seed = {
  context: Context
  now: string
  today: string
  timeZone: string
  getPastInstant: (minutesAgo: number) => string
  /** Returns a context whose clock is fixed at `instant`. */
  getContextAt: (instant: string) => Context
  getViewer: (email: string) => Viewer
  getUnitId: (unitNumber: string) => string
}

export async function createSeed(context: Context): Promise<Seed> {
  const now = context.clock.now()
  const { timeZone } = await getTower(context)
  const userRows = await context.database.select().from(users)
  const unitRows = await context.database.select().from(units)
  return {
    context,
    now,
    today: getLocalDate(now, timeZone),
    timeZone,
    getPastInstant: (minutesAgo) => addMinutes(now, -minutesAgo),
    getContextAt: (instant) => ({ ...context, clock: { now: () => instant } }),
    getViewer(email) {
      const user = userRows.find((row) => row.email === email)
      if (!user) throw new Error(`the demo tower has no user with email ${email}`)
      return { ...user, userId: user.id, accessRole: getAccessRole(user) }
    },
    getUnitId(unitNumber) {
      const unit = unitRows.find((row) => row.unitNumber === unitNumber)
      if (!unit) throw new Error(`the demo tower has no unit with unitNumber ${unitNumber}`)
      return unit.id
    }
  }
}
