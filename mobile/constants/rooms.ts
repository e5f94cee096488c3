import type { BookingPhase } from '@oriel/contract/rooms/rules'
import type { RoomEquipment } from '@oriel/contract/rooms/schemas'

import type { IconName } from './icons'
import type { Tone } from './theme'

export const ROOM_ICON: IconName = 'easel-outline'

/** The height of one 30-minute row of a day grid, which is also its touch target. */
export const SLOT_HEIGHT = 44

export const EQUIPMENT_ICONS: Record<RoomEquipment, IconName> = {
  screen: 'tv-outline',
  video: 'videocam-outline',
  whiteboard: 'create-outline',
  speakerphone: 'call-outline',
  projector: 'film-outline',
  catering: 'cafe-outline',
  hearing_loop: 'ear-outline'
}

export const BOOKING_PHASE_TONES: Record<BookingPhase, Tone> = {
  upcoming: 'good',
  running: 'info',
  ended: 'neutral',
  cancelled: 'bad'
}
