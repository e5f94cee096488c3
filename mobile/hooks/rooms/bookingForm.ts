import type { DaySchedule } from '@oriel/contract/rooms/availability'
import { validateAttendees } from '@oriel/contract/rooms/rules'
import { bookingDetailsSchema, type Placement, type Room } from '@oriel/contract/rooms/schemas'
import { CommonActions } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import type { Control } from 'react-hook-form'
import { Keyboard } from 'react-native'
import type { z } from 'zod'

import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'
import { getLivePlacementError, getRefusedPlacementError } from '@/lib/rooms/placementErrors'

import { useSchemaForm } from '../forms'
import { type AppNavigation, useAppNavigation } from '../navigation'
import { useRequestPushPermissionOnce } from '../notificationPermission'
import { BOOKING_FORM_DRAFT_KEY, useBookingDraft } from './bookingDraft'
import { useCreateBooking } from './bookings'

type Schema = typeof bookingDetailsSchema

type BookingFormState = {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>
  isSubmitted: boolean
  /** The error code if the room cannot be booked at that time. */
  placementError?: string
  changePlacement: (placement: Placement) => void
  submitForm: () => void
}

/** Replaces the room's day and the form, so that Back leads to the tab. */
function openCreatedBooking(navigation: AppNavigation, bookingId: string): void {
  navigation.dispatch((state) =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [...state.routes.slice(0, 1), { name: 'Booking', params: { bookingId } }]
    })
  )
}

export function useBookingForm(
  room: Room,
  placement: Placement,
  schedule: DaySchedule | undefined
): BookingFormState {
  const navigation = useAppNavigation()
  const requestPushPermission = useRequestPushPermissionOnce()
  const [id] = useState(createId)
  const form = useSchemaForm(bookingDetailsSchema, {
    defaultValues: { title: '', attendees: Math.min(2, room.capacity) },
    draftKey: BOOKING_FORM_DRAFT_KEY
  })
  const { savePlacement, clear: clearDraft } = useBookingDraft()
  const { roomId, start, end } = placement
  useEffect(() => savePlacement({ roomId, start, end }), [savePlacement, roomId, start, end])

  const creation = useCreateBooking({
    onSuccess(booking) {
      clearDraft()
      playHaptic('success')
      openCreatedBooking(navigation, booking.id)
      requestPushPermission()
    },
    onError(error) {
      playHaptic('error')
      return getRefusedPlacementError(error) !== undefined || form.showServerErrors(error)
    }
  })

  return {
    control: form.control,
    isSubmitted: creation.isPending || creation.isSuccess,
    placementError:
      (schedule && getLivePlacementError({ ...placement, id }, schedule)) ??
      getRefusedPlacementError(creation.error),
    changePlacement(next) {
      creation.reset()
      navigation.setParams({ roomId: next.roomId, start: next.start, end: next.end })
    },
    submitForm: form.handleSubmit((details) => {
      if (form.showFieldErrors(validateAttendees(details.attendees, room.capacity))) return
      Keyboard.dismiss()
      creation.mutate({ body: { ...placement, ...details, id } })
    })
  }
}
