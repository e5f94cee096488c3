import { randomUUID } from 'node:crypto'

import type { AuditAction } from '@oriel/contract/audit/schemas'
import { createFieldError } from '@oriel/contract/errors'
import { validateRoomFit } from '@oriel/contract/rooms/rules'
import type { Booking, Room, RoomInput, RoomUpdate } from '@oriel/contract/rooms/schemas'
import { and, eq, gte } from 'drizzle-orm'

import { type Context, runInTransaction } from '../../context'
import { isConstraintViolation } from '../../db/errors'
import { isCreateRetry } from '../../db/queries'
import { bookings, rooms } from '../../db/schema/rooms'
import { publishEvent } from '../../lib/realtime/publish'
import type { Viewer } from '../../lib/viewer'
import { getAuditChanges, type NewAuditEntry, recordAuditEntry } from '../audit/recordAuditEntry'
import { getTower } from '../tower/tower'
import { selectBookings } from './bookingQueries'
import { assertCancellationsConfirmed, cancelBookings } from './cancellations'
import { notifyOwners } from './notifyOwners'
import { lockRoom } from './roomQueries'
import { getRoomChangeText } from './texts'

function rethrowWriteError(error: unknown): never {
  if (!isConstraintViolation(error, 'rooms_active_name')) throw error
  throw createFieldError('name', 'room_name_taken')
}

async function recordRoomChange(
  context: Context,
  room: Room,
  entry: Pick<NewAuditEntry, 'actorId' | 'action' | 'changes'>
): Promise<void> {
  await recordAuditEntry(context, { ...entry, entity: 'room', entityId: room.id, label: room.name })
  await publishEvent(context.database, ['tower'], { type: 'rooms.updated' })
}

export function createRoom(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...fields }: RoomInput
): Promise<Room> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const { userId } = viewer
    if (await isCreateRetry(database, rooms, { id, userId })) return lockRoom(context, viewer, id)
    const room = { ...fields, id }
    await database
      .insert(rooms)
      .values({ ...room, createdBy: userId })
      .catch(rethrowWriteError)
    await recordRoomChange(context, room, { actorId: userId, action: 'created' })
    return room
  })
}

function getUpdateAction(before: Room, after: Room): AuditAction {
  if (before.active === after.active) return 'updated'
  return after.active ? 'restored' : 'archived'
}

function canHostBooking(room: Room, booking: Booking, timeZone: string): boolean {
  return room.active && Object.keys(validateRoomFit(booking, room, timeZone)).length === 0
}

/** True if the room's name or level changed, or equipment was removed. */
function isRelevantToOwners(before: Room, after: Room): boolean {
  const hasLostEquipment = before.equipment.some((item) => !after.equipment.includes(item))
  return hasLostEquipment || before.name !== after.name || before.level !== after.level
}

/** Cancels the future bookings that no longer fit. A meeting that has started is left to finish. */
async function reconcileBookings(
  context: Context,
  viewer: Viewer,
  { before, after, cancelBookingIds }: { before: Room; after: Room; cancelBookingIds: string[] }
): Promise<void> {
  const { timeZone } = await getTower(context)
  const upcoming = await selectBookings(
    context,
    and(
      eq(bookings.roomId, after.id),
      eq(bookings.status, 'confirmed'),
      gte(bookings.start, context.clock.now())
    )
  )
  const affected = upcoming.filter((booking) => !canHostBooking(after, booking, timeZone))
  assertCancellationsConfirmed(affected, cancelBookingIds)
  const cause = after.active ? 'room_changed' : 'room_archived'
  await cancelBookings(context, affected, { actor: viewer, cause })
  if (!isRelevantToOwners(before, after)) return
  const remaining = upcoming.filter((booking) => !affected.includes(booking))
  await notifyOwners(context, remaining, (booking) => getRoomChangeText(booking, timeZone))
}

export function updateRoom(
  context: Context,
  viewer: Viewer,
  id: string,
  { cancelBookingIds, ...fields }: RoomUpdate
): Promise<Room> {
  return runInTransaction(context, async (context) => {
    const { database } = context
    const before = await lockRoom(context, viewer, id)
    const changes = getAuditChanges(before, fields)
    if (Object.keys(changes).length === 0) return before
    const after = { ...before, ...fields }
    await database.update(rooms).set(fields).where(eq(rooms.id, id)).catch(rethrowWriteError)
    const action = getUpdateAction(before, after)
    await recordRoomChange(context, after, { actorId: viewer.userId, action, changes })
    await reconcileBookings(context, viewer, { before, after, cancelBookingIds })
    return after
  })
}
