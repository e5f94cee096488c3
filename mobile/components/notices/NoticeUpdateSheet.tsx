import { type Notice, noticeUpdateInputSchema } from '@oriel/contract/notices/schemas'
import { isOverdue } from '@oriel/contract/office/rules'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useAddNoticeUpdate } from '@/hooks/notices'
import { useNow } from '@/hooks/runtime'
import { createId } from '@/lib/device/createId'
import { showSuccessToast } from '@/lib/toast'

import { NoticeEndField } from './NoticeEndField'

type Props = { notice: Notice; recipientsLabel?: string; onClose: () => void }

export function NoticeUpdateSheet({ notice, recipientsLabel, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const [id] = useState(createId)
  const hasEndPassed = isOverdue(notice.expectedEndAt, useNow())
  const form = useSchemaForm(noticeUpdateInputSchema, {
    defaultValues: { body: '', expectedEndAt: hasEndPassed ? null : notice.expectedEndAt },
    draftKey: `notice-update:${notice.id}`
  })
  const addUpdate = useAddNoticeUpdate({
    onError: form.showServerErrors,
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('notices.update.done'))
    }
  })
  const submitForm = form.handleSubmit((input) =>
    addUpdate.mutate({ params: { id: notice.id }, body: { ...input, id } })
  )
  return (
    <Sheet
      title={t('notices.update.action')}
      subtitle={recipientsLabel}
      onClose={onClose}
      footer={
        <Button
          label={t('notices.update.submit')}
          isLoading={addUpdate.isPending}
          onPress={submitForm}
        />
      }>
      <FormTextField
        control={form.control}
        name="body"
        label={t('notices.update.body')}
        multiline
      />
      <NoticeEndField control={form.control} name="expectedEndAt" kind={notice.kind} />
    </Sheet>
  )
}
