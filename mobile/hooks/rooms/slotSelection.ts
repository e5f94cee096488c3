import type { Slot } from '@oriel/contract/rooms/availability'
import { hasOverlap, MAX_BOOKING_MINUTES, type Period } from '@oriel/contract/rooms/slots'
import { addMinutes } from '@oriel/contract/time'
import { useState } from 'react'

import { playHaptic } from '@/lib/device/haptics'

const DEFAULT_MINUTES = 60

export type SlotSelection = {
  /** Undefined until a start is chosen, and again once the period is no longer free. */
  period?: Period
  minutes: number
  maxMinutes: number
  /** True if a booking or a closure arrived in the selected period. */
  isTaken: boolean
  selectSlot: (slot: Slot) => void
  selectMinutes: (minutes: number) => void
}

export function useSlotSelection(slots: Slot[]): SlotSelection {
  const [preferredMinutes, setPreferredMinutes] = useState(DEFAULT_MINUTES)
  // A snapshot, so that a booking that arrives later cannot shorten the selection unnoticed.
  const [selectedSlot, setSelectedSlot] = useState<Slot>()
  const liveSlot = slots.find(({ start }) => start === selectedSlot?.start)
  const limit = liveSlot && selectedSlot ? selectedSlot.freeMinutes : MAX_BOOKING_MINUTES
  const minutes = Math.min(preferredMinutes, limit)
  const period = liveSlot && { start: liveSlot.start, end: addMinutes(liveSlot.start, minutes) }
  const freeMinutes = liveSlot?.freeMinutes ?? 0
  return {
    period: freeMinutes >= minutes ? period : undefined,
    minutes,
    maxMinutes: freeMinutes || MAX_BOOKING_MINUTES,
    isTaken: slots.some((slot) => period && slot.block && hasOverlap(slot, period)),
    selectSlot(slot) {
      playHaptic('selection')
      setSelectedSlot(slot)
    },
    selectMinutes(nextMinutes) {
      playHaptic('selection')
      setPreferredMinutes(nextMinutes)
      setSelectedSlot(freeMinutes > 0 ? liveSlot : undefined)
    }
  }
}
