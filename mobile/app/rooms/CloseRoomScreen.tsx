import { dateSchema } from '@oriel/contract/fields'
import { toInstant } from '@oriel/contract/time'
import { useFormatter } from '@/hooks/tower'
import { FormDateTimeField } from '@/components/common/FormDateTimeField'
import { validateClosurePeriod } from '@oriel/contract/rooms/rules'
import { roomClosureInputSchema } from '@oriel/contract/rooms/schemas'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FactRow } from '@/components/common/FactRow'
import { FormTextField } from '@/components/common/FormTextField'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { SelectField } from '@/components/common/SelectField'
import { Skeleton } from '@/components/common/Skeleton'
import { AffectedBookingsSheet } from '@/components/rooms/AffectedBookingsSheet'
import { useSchemaForm } from '@/hooks/forms'
import { useAppNavigation } from '@/hooks/navigation'
import { useAffectedBookings, useCreateRoomClosure, useRooms } from '@/hooks/rooms/rooms'
import { useRuntime } from '@/hooks/runtime'
import { createId } from '@/lib/device/createId'
import { showSuccessToast } from '@/lib/toast'

type Props = { date?: string }

const DEFAULT_START_TIME = '08:00'

export default function CloseRoomScreen({ date }: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const navigation = useAppNavigation()
  const rooms = useRooms()
  const [id] = useState(createId)
  const { today, timeZone } = useFormatter()
  const startDate = dateSchema.safeParse(date).data ?? today
  const defaultStart = startDate > today ? toInstant(startDate, DEFAULT_START_TIME, timeZone) : null
  const form = useSchemaForm(roomClosureInputSchema, {
    defaultValues: { roomId: '', start: defaultStart, reason: '' },
    draftKey: `room-closure:${startDate}`
  })
  const roomId = useController({ control: form.control, name: 'roomId' })
  const start = useWatch({ control: form.control, name: 'start' })
  const affected = useAffectedBookings()
  const creation = useCreateRoomClosure({
    onError: (error) => affected.captureError(error) || form.showServerErrors(error),
    onSuccess() {
      affected.clear()
      form.clearDraft()
      navigation.goBack()
      showSuccessToast(t('rooms.closure.done'))
    }
  })

  function submitForm(cancelBookingIds: string[]): Promise<void> {
    return form.handleSubmit((input) => {
      if (form.showFieldErrors(validateClosurePeriod(input, clock.now()))) return
      creation.mutate({ body: { ...input, id, cancelBookingIds } })
    })()
  }

  return (
    <Screen
      title={t('rooms.closure.title')}
      query={rooms}
      footer={
        <Button
          label={t('rooms.closure.submit')}
          isLoading={creation.isPending}
          onPress={() => submitForm([])}
        />
      }>
      <QueryView query={rooms} skeleton={<Skeleton rowCount={1} />}>
        {(items) => (
          <SelectField
            label={t('rooms.closure.room')}
            options={items
              .filter(({ active }) => active)
              .map((room) => ({
                value: room.id,
                title: room.name,
                subtitle: t('rooms.level', { level: room.level })
              }))}
            value={roomId.field.value}
            onChange={roomId.field.onChange}
            error={roomId.fieldState.error?.message}
          />
        )}
      </QueryView>
      <FormDateTimeField
        control={form.control}
        name="start"
        label={t('rooms.closure.start')}
        emptyLabel={t('rooms.closure.now')}
      />
      <FormDateTimeField
        control={form.control}
        name="end"
        label={t('rooms.closure.end')}
        earliest={start}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('rooms.closure.reason')}
        placeholder={t('rooms.closure.reasonPlaceholder')}
        hint={t('rooms.closure.reasonHint')}
      />
      <FactRow facts={[{ icon: 'information-circle-outline', text: t('rooms.closure.note') }]} />
      <AffectedBookingsSheet
        affected={affected}
        isLoading={creation.isPending}
        onConfirm={submitForm}
      />
    </Screen>
  )
}
