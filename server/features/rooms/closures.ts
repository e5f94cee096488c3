import { randomUUID } from 'node:crypto'

import { assertNoFieldErrors } from '@oriel/contract/errors'
import { validateClosurePeriod } from '@oriel/contract/rooms/rules'
import type { RoomClosure, RoomClosureInput } from '@oriel/contract/rooms/schemas'
import { hasOverlap, type Period } from '@oriel/contract/rooms/slots'
import { and, eq, getTableColumns, gt, lt, type SQL } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { getRowOrNotFound, isCreateRetry } from '../../db/queries'
import { bookings, roomClosures, rooms } from '../../db/schema/rooms'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, recordAuditEntry } from '../audit/recordAuditEntry'
import { getUnendedFilter, selectBookings } from './bookingQueries'
import { assertCancellationsConfirmed, cancelBookings } from './cancellations'
import { lockRoom } from './roomQueries'

function selectClosures({ database }: Context, filter: SQL | undefined): Promise<RoomClosure[]> {
  return database
    .select({ ...getTableColumns(roomClosures), roomName: rooms.name })
    .from(roomClosures)
    .innerJoin(rooms, eq(rooms.id, roomClosures.roomId))
    .where(filter)
    .orderBy(roomClosures.start, roomClosures.id)
}

async function getClosure(context: Context, id: string): Promise<RoomClosure> {
  return getRowOrNotFound(await selectClosures(context, eq(roomClosures.id, id)))
}

export function listClosuresInPeriod(context: Context, period: Period): Promise<RoomClosure[]> {
  return selectClosures(
    context,
    and(gt(roomClosures.end, period.start), lt(roomClosures.start, period.end))
  )
}

export function listUnendedClosures(context: Context): Promise<RoomClosure[]> {
  return selectClosures(
    context,
    and(gt(roomClosures.end, context.clock.now()), eq(rooms.active, true))
  )
}

async function recordClosureChange(
  context: Context,
  viewer: Viewer,
  { id, roomName, start, end, reason }: RoomClosure,
  action: 'created' | 'deleted'
): Promise<void> {
  const emptyFields: Record<string, string | null> = { start: null, end: null, reason: null }
  await recordAuditEntry(context, {
    actorId: viewer.userId,
    entity: 'room_closure',
    entityId: id,
    action,
    label: roomName,
    changes: action === 'created' ? getAuditChanges(emptyFields, { start, end, reason }) : {}
  })
  await publishEvent(context.database, ['tower'], { type: 'rooms.schedule', dates: null })
}

export function createRoomClosure(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), roomId, reason, cancelBookingIds, ...input }: RoomClosureInput
): Promise<RoomClosure> {
  return runInTransaction(context, async (context) => {
    const { database, clock } = context
    const { userId } = viewer
    if (await isCreateRetry(database, roomClosures, { id, userId })) return getClosure(context, id)
    const now = clock.now()
    assertNoFieldErrors(validateClosurePeriod(input, now))
    const period = { start: input.start ?? now, end: input.end }

    await lockRoom(context, viewer, roomId)
    const unended = await selectBookings(
      context,
      and(eq(bookings.roomId, roomId), getUnendedFilter(now))
    )
    const affected = unended.filter((booking) => hasOverlap(booking, period))
    assertCancellationsConfirmed(affected, cancelBookingIds)

    await database.insert(roomClosures).values({ ...period, id, roomId, reason, createdBy: userId })
    const closure = await getClosure(context, id)
    await recordClosureChange(context, viewer, closure, 'created')
    await cancelBookings(context, affected, { actor: viewer, cause: 'room_closed', reason })
    return closure
  })
}

/** The bookings that the closure cancelled stay cancelled. */
export function deleteRoomClosure(context: Context, viewer: Viewer, id: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const closure = await getClosure(context, id)
    await context.database.delete(roomClosures).where(eq(roomClosures.id, id))
    await recordClosureChange(context, viewer, closure, 'deleted')
  })
}
