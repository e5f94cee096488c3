import { assertNoFieldErrors } from '@oriel/contract/errors'
import type {
  TimeZone,
  TowerChanges,
  TowerSettings
} from '@oriel/contract/management/towerSettings'
import type { FieldErrors } from '@oriel/contract/validation'
import { isNull, max, sql } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getSingleRow } from '../../db/queries'
import { units } from '../../db/schema/office'
import { tower } from '../../db/schema/tower'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'

// Leaves out abbreviations, fixed offsets and the copies under posix/.
const LOCATION_ZONE =
  /^((Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\/.+|UTC)$/

function isSupportedByIntl(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }))
  } catch {
    return false
  }
}

function isUsableTimeZone(timeZone: string): boolean {
  return LOCATION_ZONE.test(timeZone) && isSupportedByIntl(timeZone)
}

/** Dates are computed in both PostgreSQL and JavaScript, so a zone must be known to both. */
export async function listTimeZones({ database }: Context, name?: string): Promise<TimeZone[]> {
  const filter = name === undefined ? sql`true` : sql`name = ${name}`
  const { rows } = await database.execute<TimeZone>(
    sql`select name as id from pg_timezone_names where ${filter} order by name`
  )
  return rows.filter(({ id }) => isUsableTimeZone(id))
}

async function validateTowerChanges(
  context: Context,
  { timeZone, floorCount }: TowerChanges
): Promise<FieldErrors> {
  const errors: FieldErrors = {}
  if (timeZone && (await listTimeZones(context, timeZone)).length === 0) errors.timeZone = 'invalid'
  const { topLevel } = getSingleRow(
    await context.database
      .select({ topLevel: max(units.level) })
      .from(units)
      .where(isNull(units.archivedAt))
  )
  if (floorCount && topLevel && floorCount < topLevel) {
    errors.floorCount = `below_top_unit:${topLevel}`
  }
  return errors
}

export function updateTowerSettings(
  context: Context,
  viewer: Viewer,
  input: TowerChanges
): Promise<TowerSettings> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const before = getSingleRow(await database.select().from(tower).for('update'))
    assertNoFieldErrors(await validateTowerChanges(context, input))
    const values = { ...input, deskHours: { ...before.deskHours, ...input.deskHours } }
    const changes = getAuditChanges(before, values)
    if (Object.keys(changes).length === 0) return before

    const after = getSingleRow(await database.update(tower).set(values).returning())
    await recordAuditEntry(context, {
      actorId: viewer.userId,
      entity: 'tower',
      action: 'updated',
      label: after.name,
      changes
    })
    await publishEvent(database, ['tower'], { type: 'tower.updated' })
    return after
  })
}

/** Returns the floor count, and blocks changes to it until the transaction ends. */
export async function lockFloorCount({ database }: Context): Promise<number> {
  const rows = await database.select({ floorCount: tower.floorCount }).from(tower).for('share')
  return getSingleRow(rows).floorCount
}
