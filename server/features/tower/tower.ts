import { getLocalDate } from '@oriel/contract/time'

import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { tower } from '../../db/schema/tower'

export type TowerRow = typeof tower.$inferSelect

export async function getTower({ database }: Context): Promise<TowerRow> {
  return getSingleRow(await database.select().from(tower))
}

/** Returns the current date in the tower's time zone. */
export async function getTowerDate(context: Context): Promise<string> {
  return getLocalDate(context.clock.now(), (await getTower(context)).timeZone)
}
