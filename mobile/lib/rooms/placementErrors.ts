import { ApiError, isApiError } from '@oriel/contract/errors'
import type { DaySchedule } from '@oriel/contract/rooms/availability'
import { validateBookingPeriod } from '@oriel/contract/rooms/rules'
import { type Placement, roomErrors } from '@oriel/contract/rooms/schemas'
import { hasOverlap } from '@oriel/contract/rooms/slots'

const BLOCK_ERRORS = { booking: roomErrors.slot_taken, closure: roomErrors.room_closed }

/** Returns the error code if the server refused a booking because of its room or time. */
export function getRefusedPlacementError(error: Error | null): string | undefined {
  const blockError = Object.values(BLOCK_ERRORS).find((definition) => isApiError(error, definition))
  const fields = error instanceof ApiError ? error.fields : undefined
  return blockError?.code ?? fields?.start ?? fields?.end
}

/** Returns the error code if the live schedule already rules out the booking with this `id`. */
export function getLivePlacementError(
  { id, ...placement }: Placement & { id: string },
  { blocks, now, timeZone }: DaySchedule
): string | undefined {
  const fields = validateBookingPeriod(placement, now, timeZone)
  // The booking's own event can arrive before the response to its request.
  const block = blocks
    .filter(({ roomId, booking }) => roomId === placement.roomId && booking?.id !== id)
    .find((candidate) => hasOverlap(candidate, placement))
  return fields.start ?? fields.end ?? (block && BLOCK_ERRORS[block.kind].code)
}
