import type { Placement, Room } from '@oriel/contract/rooms/schemas'
import { getMinutesBetween } from '@oriel/contract/time'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { Screen } from '@/components/common/Screen'
import { SubmitFooter } from '@/components/common/SubmitFooter'
import { TowerTimeNote } from '@/components/common/TowerTimeNote'
import { useBookingForm } from '@/hooks/rooms/bookingForm'
import { useRoomDays } from '@/hooks/rooms/schedule'
import { useFormatter } from '@/hooks/tower'
import { translateFieldError } from '@/lib/i18n'

import { BookingAlternatives } from './BookingAlternatives'
import { BookingHero } from './BookingHero'
import { QuotaMeter } from './QuotaMeter'

type Props = { room: Room; placement: Placement }

export function BookingForm({ room, placement }: Props): ReactNode {
  const { t } = useTranslation()
  const { start, end } = placement
  const date = useFormatter().getDate(start)
  const query = useRoomDays(date)
  const { control, isSubmitted, placementError, changePlacement, submitForm } = useBookingForm(
    room,
    placement,
    query.schedule
  )
  const attendees = useWatch({ control, name: 'attendees' }) ?? 1
  return (
    <Screen
      title={t('rooms.form.title')}
      query={query}
      footer={
        <SubmitFooter
          control={control}
          offlineText={t('rooms.form.offline')}
          label={t('rooms.form.submit')}
          isLoading={isSubmitted}
          onPress={submitForm}
        />
      }>
      <BookingHero
        period={placement}
        location={t('rooms.location', { room: room.name, level: room.level })}
        room={room}
      />
      {placementError ? <Callout tone="bad" text={translateFieldError(t, placementError)} /> : null}
      {placementError && query.schedule ? (
        <BookingAlternatives
          request={{ ...placement, attendees }}
          schedule={query.schedule}
          onSelect={changePlacement}
        />
      ) : null}
      <FormTextField
        control={control}
        name="title"
        label={t('rooms.form.meetingTitle')}
        placeholder={t('rooms.form.meetingTitlePlaceholder')}
        hint={t('rooms.form.meetingTitleHint')}
        returnKeyType="done"
      />
      <FormStepper
        control={control}
        name="attendees"
        label={t('rooms.form.attendees')}
        hint={t('rooms.form.attendeesHint', { capacity: room.capacity })}
        min={1}
        max={room.capacity}
      />
      <QuotaMeter date={date} selectedMinutes={isSubmitted ? 0 : getMinutesBetween(start, end)} />
      <TowerTimeNote />
    </Screen>
  )
}
