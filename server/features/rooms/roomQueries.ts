import type { Room } from '@oriel/contract/rooms/schemas'
import { and, desc, eq } from 'drizzle-orm'

import type { Context } from '../../context'
import { getRowOrNotFound } from '../../db/queries'
import { rooms } from '../../db/schema/rooms'
import type { Viewer } from '../../lib/viewer'
import { getRoomAccessFilter } from './access'

export function listRooms({ database }: Context, viewer: Viewer): Promise<Room[]> {
  return database
    .select()
    .from(rooms)
    .where(getRoomAccessFilter(viewer))
    .orderBy(desc(rooms.active), rooms.level, rooms.name)
}

/**
 * Serializes the bookings, closures and edits of one room. Without it, overlapping inserts can
 * deadlock on the exclusion constraint, and a booking can commit inside a new closure.
 */
export async function lockRoom({ database }: Context, viewer: Viewer, id: string): Promise<Room> {
  const rows = await database
    .select()
    .from(rooms)
    .where(and(eq(rooms.id, id), getRoomAccessFilter(viewer)))
    .for('no key update')
  return getRowOrNotFound(rows)
}
