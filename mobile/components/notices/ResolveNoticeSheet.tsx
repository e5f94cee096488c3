import { type Notice, noticeResolutionSchema } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useSchemaForm } from '@/hooks/forms'
import { useResolveNotice } from '@/hooks/notices'
import { showSuccessToast } from '@/lib/toast'

type Props = { notice: Notice; recipientsLabel?: string; onClose: () => void }

export function ResolveNoticeSheet({ notice, recipientsLabel, onClose }: Props): ReactNode {
  const { id, kind, reportCount } = notice
  const { t } = useTranslation()
  const form = useSchemaForm(noticeResolutionSchema, {
    defaultValues: { note: '' },
    draftKey: `notice-resolution:${id}`
  })
  const resolve = useResolveNotice({
    onSuccess() {
      form.clearDraft()
      onClose()
      showSuccessToast(t('notices.resolve.done'))
    }
  })
  return (
    <Sheet
      title={t(`notices.resolve.titles.${kind}`)}
      subtitle={kind === 'announcement' ? undefined : recipientsLabel}
      onClose={onClose}
      footer={
        <Button
          label={t(`notices.resolve.actions.${kind}`)}
          isLoading={resolve.isPending}
          onPress={form.handleSubmit((body) => resolve.mutate({ params: { id }, body }))}
        />
      }>
      <Text color="muted">{t('notices.resolve.body')}</Text>
      {reportCount ? (
        <Callout
          tone="info"
          icon="hand-left-outline"
          text={t('notices.resolve.feedbackNote', { count: reportCount })}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="note"
        label={t('notices.resolve.note')}
        multiline
      />
    </Sheet>
  )
}
