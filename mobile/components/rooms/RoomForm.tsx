import {
  DEFAULT_ROOM_HOURS,
  MAX_ROOM_CAPACITY,
  type Room,
  ROOM_EQUIPMENT,
  ROOM_LEVEL_RANGE,
  roomSchema
} from '@oriel/contract/rooms/schemas'
import { type ReactNode, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { FieldPair } from '@/components/common/FieldPair'
import { FormScreen } from '@/components/common/FormScreen'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { WeeklyHoursField } from '@/components/common/WeeklyHoursField'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useAffectedBookings, useCreateRoom, useUpdateRoom } from '@/hooks/rooms/rooms'
import { createId } from '@/lib/device/createId'

import { AffectedBookingsSheet } from './AffectedBookingsSheet'
import { ArchiveRoomButton } from './ArchiveRoomButton'
import { EquipmentChips } from './EquipmentChips'

type Props = {
  /** Undefined for a new room. */
  room?: Room
}

const formSchema = roomSchema.omit({ id: true, active: true })
const NEW_ROOM = { name: '', level: 1, capacity: 6, equipment: [], hours: DEFAULT_ROOM_HOURS }

export function RoomForm({ room }: Props): ReactNode {
  const { t } = useTranslation()
  const [newRoomId] = useState(createId)
  const form = useSchemaForm(formSchema, {
    defaultValues: room ?? NEW_ROOM,
    draftKey: `room:${room?.id ?? 'new'}`
  })
  const equipment = useController({ control: form.control, name: 'equipment' })
  const hours = useController({ control: form.control, name: 'hours' })
  const affected = useAffectedBookings()

  const callbacks = {
    ...useSaveCallbacks(form),
    onError: (error: Error): boolean => affected.captureError(error) || form.showServerErrors(error)
  }
  const creation = useCreateRoom(callbacks)
  const update = useUpdateRoom(callbacks)

  function submitForm(cancelBookingIds: string[]): Promise<void> {
    return form.handleSubmit((fields) => {
      if (room) update.mutate({ params: { id: room.id }, body: { ...fields, cancelBookingIds } })
      else creation.mutate({ body: { ...fields, id: newRoomId } })
    })()
  }

  return (
    <FormScreen
      title={t(room ? 'rooms.editor.title' : 'rooms.catalog.add')}
      isSaving={creation.isPending || update.isPending}
      onSubmit={() => void submitForm([])}>
      {room?.active === false && (
        <Callout tone="neutral" icon="archive-outline" text={t('rooms.editor.archivedNote')} />
      )}
      <FormTextField control={form.control} name="name" label={t('rooms.editor.name')} />
      <FieldPair>
        <FormStepper
          {...ROOM_LEVEL_RANGE}
          control={form.control}
          name="level"
          label={t('rooms.editor.level')}
        />
        <FormStepper
          control={form.control}
          name="capacity"
          label={t('rooms.editor.capacity')}
          min={1}
          max={MAX_ROOM_CAPACITY}
        />
      </FieldPair>
      <Field label={t('rooms.editor.equipment')}>
        <ChipRow wraps>
          <EquipmentChips
            options={ROOM_EQUIPMENT}
            value={equipment.field.value}
            onChange={equipment.field.onChange}
          />
        </ChipRow>
      </Field>
      <WeeklyHoursField
        value={hours.field.value}
        onChange={hours.field.onChange}
        error={hours.fieldState.error?.message}
      />
      {room && <ArchiveRoomButton room={room} onError={form.showServerErrors} />}
      <AffectedBookingsSheet
        affected={affected}
        isLoading={update.isPending}
        onConfirm={submitForm}
      />
    </FormScreen>
  )
}
