import { requestNoteInputSchema } from '@oriel/contract/requests/inputs'
import type { ServiceRequest } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useRequestMutation } from '@/hooks/requests/requests'
import { createId } from '@/lib/device/createId'
import { getFirstName, joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

import { PhotoField } from './PhotoField'

type Props = { request: ServiceRequest; onClose: () => void }

export function RequestNoteSheet({ request, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [eventId] = useState(createId)
  const name = getFirstName(request.creatorName)
  const form = useSchemaForm(requestNoteInputSchema, {
    defaultValues: { note: '', photoId: null, isStaffOnly: false },
    draftKey: `requests.note.${request.id}`
  })
  const [isStaffOnly, photoId] = useWatch({
    control: form.control,
    name: ['isStaffOnly', 'photoId']
  })
  const creation = useRequestMutation('addRequestNote', {
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('requests.note.added'))
    },
    onError: form.showServerErrors
  })
  const submitForm = form.handleSubmit((input) =>
    creation.mutate({ params: { id: request.id }, body: { ...input, id: eventId } })
  )

  return (
    <Sheet
      title={t('requests.note.add')}
      subtitle={joinDetails(`#${request.number}`, request.title)}
      onClose={onClose}
      footer={
        <Button
          label={isStaffOnly ? t('requests.note.saveForStaff') : t('requests.note.send', { name })}
          isLoading={creation.isPending}
          onPress={submitForm}
        />
      }>
      <ChipRow wraps>
        <Chip
          icon="person-outline"
          label={t('requests.note.forTenant')}
          isSelected={!isStaffOnly}
          onPress={() => form.setValue('isStaffOnly', false)}
        />
        <Chip
          icon="lock-closed-outline"
          label={t('requests.note.staffOnly')}
          isSelected={isStaffOnly}
          onPress={() => form.setValue('isStaffOnly', true)}
        />
      </ChipRow>
      <FormTextField
        control={form.control}
        name="note"
        multiline
        label={t('requests.note.label')}
        hint={
          isStaffOnly ? t('requests.note.hiddenHint') : t('requests.note.visibleHint', { name })
        }
      />
      <PhotoField value={photoId} onChange={(id) => form.setValue('photoId', id)} />
    </Sheet>
  )
}
