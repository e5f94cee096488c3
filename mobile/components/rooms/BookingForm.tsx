import { validateAttendees } from '@oriel/contract/rooms/rules'
import { bookingDetailsSchema, type Placement, type Room } from '@oriel/contract/rooms/schemas'
import { getMinutesBetween } from '@oriel/contract/time'
import { CommonActions } from '@react-navigation/native'
import { type ReactNode, useEffect, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormTextField } from '@/components/common/FormTextField'
import { OfflineCallout } from '@/components/common/OfflineCallout'
import { Screen } from '@/components/common/Screen'
import { Stepper } from '@/components/common/Stepper'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useSchemaForm } from '@/hooks/forms'
import { type AppNavigation, useAppNavigation } from '@/hooks/navigation'
import { useRequestPushPermissionOnce } from '@/hooks/notificationPermission'
import { BOOKING_FORM_DRAFT_KEY, useBookingDraft } from '@/hooks/rooms/bookingDraft'
import { useCreateBooking } from '@/hooks/rooms/bookings'
import { useRoomDays } from '@/hooks/rooms/schedule'
import { useIsOffline } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'
import { translateFieldError } from '@/lib/i18n'
import { getLivePlacementError, getRefusedPlacementError } from '@/lib/rooms/placementErrors'
import { showSuccessToast } from '@/lib/toast'

import { BookingAlternatives } from './BookingAlternatives'
import { BookingHero } from './BookingHero'
import { QuotaMeter } from './QuotaMeter'

type Props = { room: Room; placement: Placement }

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

export function BookingForm({ room, placement }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const isOffline = useIsOffline()
  const requestPushPermission = useRequestPushPermissionOnce()
  const { roomId, start, end } = placement
  const date = useFormatter().getDate(start)
  const query = useRoomDays(date)
  const [id] = useState(createId)
  const form = useSchemaForm(bookingDetailsSchema, {
    defaultValues: { title: '', attendees: Math.min(2, room.capacity) },
    draftKey: BOOKING_FORM_DRAFT_KEY
  })
  const attendees = useController({ control: form.control, name: 'attendees' })
  const { savePlacement, clear: clearDraft } = useBookingDraft()
  useEffect(() => savePlacement({ roomId, start, end }), [savePlacement, roomId, start, end])

  const creation = useCreateBooking({
    onSuccess(booking) {
      clearDraft()
      openCreatedBooking(navigation, booking.id)
      showSuccessToast(t('rooms.form.booked'))
      requestPushPermission()
    },
    onError(error) {
      playHaptic('error')
      return getRefusedPlacementError(error) !== undefined || form.showServerErrors(error)
    }
  })
  const isSubmitted = creation.isPending || creation.isSuccess
  const placementError =
    (query.schedule && getLivePlacementError({ ...placement, id }, query.schedule)) ??
    getRefusedPlacementError(creation.error)

  function changePlacement(next: Placement): void {
    creation.reset()
    navigation.setParams({ roomId: next.roomId, start: next.start, end: next.end })
  }

  const submitForm = form.handleSubmit((details) => {
    if (form.showFieldErrors(validateAttendees(details.attendees, room.capacity))) return
    Keyboard.dismiss()
    creation.mutate({ body: { ...placement, ...details, id } })
  })

  return (
    <Screen
      title={t('rooms.form.title')}
      query={query}
      footer={
        <>
          {isOffline && <OfflineCallout text={t('rooms.form.offline')} />}
          <Button
            label={t('rooms.form.submit')}
            disabled={isOffline}
            isLoading={isSubmitted}
            onPress={submitForm}
          />
        </>
      }>
      <BookingHero
        period={placement}
        location={t('rooms.location', { room: room.name, level: room.level })}
        room={room}
      />
      {placementError ? <Callout tone="bad" text={translateFieldError(t, placementError)} /> : null}
      {placementError && query.schedule ? (
        <BookingAlternatives
          request={{ ...placement, attendees: attendees.field.value ?? 1 }}
          schedule={query.schedule}
          onSelect={changePlacement}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="title"
        label={t('rooms.form.meetingTitle')}
        placeholder={t('rooms.form.meetingTitlePlaceholder')}
        hint={t('rooms.form.meetingTitleHint')}
        returnKeyType="done"
      />
      <Stepper
        label={t('rooms.form.attendees')}
        hint={t('rooms.form.attendeesHint', { capacity: room.capacity })}
        min={1}
        max={room.capacity}
        value={attendees.field.value ?? null}
        onChange={attendees.field.onChange}
        error={attendees.fieldState.error?.message}
      />
      <QuotaMeter date={date} selectedMinutes={isSubmitted ? 0 : getMinutesBetween(start, end)} />
      <TowerTimeNote />
    </Screen>
  )
}
