import type { Context } from '../../context'
import { getSingleRow } from '../../db/queries'
import { tower } from '../../db/schema/tower'

export type TowerRow = typeof tower.$inferSelect

export async function getTower({ database }: Context): Promise<TowerRow> {
  return getSingleRow(await database.select().from(tower))
}
