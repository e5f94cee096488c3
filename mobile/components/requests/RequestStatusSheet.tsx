import { isApiError } from '@oriel/contract/errors'
import { requestStatusInputSchema } from '@oriel/contract/requests/inputs'
import { canTransition, type StaffTargetStatus } from '@oriel/contract/requests/rules'
import { type RequestDetail, requestErrors } from '@oriel/contract/requests/schemas'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useRequestMutation } from '@/hooks/requests/requests'
import { createId } from '@/lib/device/createId'
import { playHaptic } from '@/lib/device/haptics'
import { getFirstName, joinDetails } from '@/lib/text'

import { PhotoField } from './PhotoField'

type Props = {
  /** The live request, so that another user's change shows while the sheet is open. */
  request: RequestDetail
  status: StaffTargetStatus
  onClose: () => void
}

export function RequestStatusSheet({ request, status, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [eventId] = useState(createId)
  const [seenVersion, setSeenVersion] = useState(request.version)
  const form = useSchemaForm(requestStatusInputSchema, {
    defaultValues: { status, note: '', photoId: null },
    draftKey: `requests.${status}.${request.id}`
  })
  const [note, photoId] = useWatch({ control: form.control, name: ['note', 'photoId'] })
  const callbacks = {
    onSuccess(): void {
      form.clearDraft()
      playHaptic('success')
      onClose()
    },
    onError: (error: Error) =>
      isApiError(error, requestErrors.request_conflict) || form.showServerErrors(error)
  }
  const statusChange = useRequestMutation('setRequestStatus', callbacks)
  const noteCreation = useRequestMutation('addRequestNote', callbacks)
  const hasConflict = request.version !== seenVersion && !statusChange.isPending
  // The other change has made this one impossible, so only the note can still be sent.
  const isObsolete = hasConflict && !canTransition(request.status, status, 'staff')
  const isRejection = status === 'rejected'

  const submitForm = form.handleSubmit((input) => {
    const body = { ...input, id: eventId, expectedVersion: seenVersion }
    const mutation = isObsolete ? noteCreation : statusChange
    mutation.mutate({ params: { id: request.id }, body })
  })

  return (
    <Sheet
      title={t(`requests.transitions.${status}.title`)}
      subtitle={joinDetails(`#${request.number}`, request.title)}
      onClose={onClose}
      footer={
        isObsolete ? (
          <Button
            label={t('requests.conflict.sendNote')}
            disabled={!note && !photoId}
            isLoading={noteCreation.isPending}
            onPress={submitForm}
          />
        ) : (
          <Button
            label={t(`requests.transitions.${status}.action`)}
            variant={isRejection ? 'destructive' : 'primary'}
            disabled={hasConflict}
            isLoading={statusChange.isPending}
            onPress={submitForm}
          />
        )
      }>
      {hasConflict && (
        <Callout
          text={t('requests.conflict.text', {
            name: request.updatedByName,
            state: joinDetails(t(`requests.status.${request.status}`), request.assigneeName)
          })}
          action={
            isObsolete
              ? undefined
              : {
                  label: t('requests.conflict.continue'),
                  onPress: () => setSeenVersion(request.version)
                }
          }
        />
      )}
      <FormTextField
        control={form.control}
        name="note"
        multiline
        label={t(isRejection ? 'requests.note.reason' : 'requests.note.optional')}
        hint={t('requests.note.visibleHint', { name: getFirstName(request.creatorName) })}
      />
      <PhotoField value={photoId} onChange={(id) => form.setValue('photoId', id)} />
    </Sheet>
  )
}
