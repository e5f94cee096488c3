import type { Placement } from '@oriel/contract/rooms/schemas'

import { useDraft } from '../drafts'

export const BOOKING_FORM_DRAFT_KEY = 'booking'

export type BookingDraft = {
  title?: string
  placement?: Placement
  savePlacement: (placement: Placement) => void
  clear: () => void
}

/** The form keeps the title and attendees. The placement comes from the address, and is kept here. */
export function useBookingDraft(): BookingDraft {
  const formDraft = useDraft<{ title?: string }>(BOOKING_FORM_DRAFT_KEY)
  const placementDraft = useDraft<Placement>('booking-placement')
  return {
    title: formDraft.value?.title,
    placement: placementDraft.value,
    savePlacement: placementDraft.save,
    clear() {
      formDraft.clear()
      placementDraft.clear()
    }
  }
}
