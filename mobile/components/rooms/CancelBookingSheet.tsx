import { roomRoutes } from '@oriel/contract/rooms/routes'
import type { Booking } from '@oriel/contract/rooms/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useSchemaForm } from '@/hooks/forms'
import { useCancelBooking } from '@/hooks/rooms/bookings'
import { useCurrentUser } from '@/hooks/session'
import { useFormatter } from '@/hooks/tower'
import { formatPeriod } from '@/lib/rooms/formatting'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

type Props = { booking: Booking; onClose: () => void }

export function CancelBookingSheet({ booking, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const formatter = useFormatter()
  const isOwner = useCurrentUser().id === booking.userId
  const form = useSchemaForm(roomRoutes.cancelBooking.body, {
    defaultValues: { reason: '' },
    draftKey: `booking-cancellation:${booking.id}`
  })
  const cancellation = useCancelBooking({
    onError: form.showServerErrors,
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('rooms.detail.cancelled'))
    }
  })
  const submitForm = form.handleSubmit((body) =>
    cancellation.mutate({ params: { id: booking.id }, body })
  )
  return (
    <Sheet
      title={t('rooms.detail.cancelTitle')}
      subtitle={joinDetails(booking.roomName, formatPeriod(formatter, booking))}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('rooms.detail.cancel')}
            variant="destructive"
            isLoading={cancellation.isPending}
            onPress={submitForm}
          />
          <Button label={t('rooms.detail.keep')} variant="secondary" onPress={onClose} />
        </>
      }>
      <Text color="muted">{t('rooms.detail.cancelBody')}</Text>
      {!isOwner && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('rooms.detail.reason')}
          hint={t('rooms.detail.reasonHint', { name: booking.userName })}
        />
      )}
    </Sheet>
  )
}
