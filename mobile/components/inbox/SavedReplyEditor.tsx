import { type SavedReply, savedReplyInputSchema } from '@oriel/contract/chat/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useInboxMutation } from '@/hooks/chat/inbox'
import { useSchemaForm } from '@/hooks/forms'

type Props = {
  /** A reply with an empty title is new. */
  reply: SavedReply
  onClose: () => void
}

export function SavedReplyEditor({ reply: { id, title, body }, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const isNew = title === ''
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const form = useSchemaForm(savedReplyInputSchema, {
    defaultValues: { title, body },
    draftKey: `savedReply.${isNew ? 'new' : id}`
  })

  function finishEditing(): void {
    form.clearDraft()
    onClose()
  }

  const update = useInboxMutation('putSavedReply', {
    onSuccess: finishEditing,
    onError: form.showServerErrors
  })
  const deletion = useInboxMutation('deleteSavedReply', { onSuccess: finishEditing })
  const submitForm = form.handleSubmit((values) => update.mutate({ params: { id }, body: values }))
  return (
    <Sheet
      title={isNew ? t('inbox.savedReplies.create') : title}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.save')} isLoading={update.isPending} onPress={submitForm} />
          {!isNew && (
            <Button
              variant="destructiveLink"
              label={t('common.delete')}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </>
      }>
      <FormTextField control={form.control} name="title" label={t('inbox.savedReplies.name')} />
      <FormTextField
        control={form.control}
        name="body"
        label={t('inbox.savedReplies.text')}
        multiline
      />
      {isConfirmingDelete && (
        <ConfirmSheet
          title={t('inbox.savedReplies.deleteTitle')}
          body={t('inbox.savedReplies.deleteBody')}
          confirmLabel={t('common.delete')}
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate({ params: { id } })}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </Sheet>
  )
}
