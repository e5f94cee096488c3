import { ApiError, commonErrors } from '@oriel/contract/errors'

import type { Context } from '../../context'
import { CALENDAR_CONTENT_TYPE, createCalendarFile } from '../../lib/calendarFile'
import type { FileResponse } from '../../lib/http/handlers'
import type { Viewer } from '../../lib/viewer'
import { getTower } from '../tower/tower'
import { getBooking } from './bookingQueries'
import { formatRoomLocation, getCalendarDescription } from './texts'

export async function getBookingCalendarFile(
  context: Context,
  viewer: Viewer,
  id: string
): Promise<FileResponse> {
  const booking = await getBooking(context, viewer, id)
  if (booking.status === 'cancelled') throw new ApiError(commonErrors.not_found)
  const { name, address } = await getTower(context)
  return {
    contentType: CALENDAR_CONTENT_TYPE,
    fileName: 'booking.ics',
    content: createCalendarFile({
      id,
      start: booking.start,
      end: booking.end,
      title: booking.title || booking.roomName,
      location: [formatRoomLocation(booking, viewer.locale), name, address]
        .filter(Boolean)
        .join(', '),
      description: getCalendarDescription(booking, viewer.locale)
    })
  }
}
