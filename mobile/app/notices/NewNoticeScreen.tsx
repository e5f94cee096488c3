import { normalizeNoticeInput, validateNoticeInput } from '@oriel/contract/notices/rules'
import { type NoticeInput, noticeInputSchema } from '@oriel/contract/notices/schemas'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { ConfirmSheet } from '@/components/common/ConfirmSheet'
import { FormTextField } from '@/components/common/FormTextField'
import { Screen } from '@/components/common/Screen'
import { Text } from '@/components/common/Text'
import { AudienceFields } from '@/components/notices/AudienceFields'
import { BuildingSystemField } from '@/components/notices/BuildingSystemField'
import { NoticeEndField } from '@/components/notices/NoticeEndField'
import { NoticeKindPicker } from '@/components/notices/NoticeKindPicker'
import { ScheduleFields } from '@/components/office/ScheduleFields'
import { useSchemaForm } from '@/hooks/forms'
import { useAppNavigation } from '@/hooks/navigation'
import { useCreateNotice } from '@/hooks/notices'
import { useRecipientsLabel, useUnits } from '@/hooks/office'
import { useRuntime } from '@/hooks/runtime'
import { createId } from '@/lib/device/createId'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

const DEFAULT_VALUES: NoticeInput = {
  kind: 'disruption',
  system: null,
  title: '',
  body: '',
  scope: 'units',
  levels: [],
  unitIds: [],
  startsAt: null,
  expectedEndAt: null
}

export default function NewNoticeScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { clock } = useRuntime()
  const { data: units = [] } = useUnits()
  const [id] = useState(createId)
  const [unconfirmedInput, setUnconfirmedInput] = useState<NoticeInput>()
  const form = useSchemaForm(noticeInputSchema, {
    defaultValues: DEFAULT_VALUES,
    draftKey: 'new-notice'
  })
  const { control } = form
  const { field: kind } = useController({ control, name: 'kind' })
  const system = useController({ control, name: 'system' })
  const [scope, levels, unitIds] = useWatch({ control, name: ['scope', 'levels', 'unitIds'] })
  const addressedUnits = units.filter((unit) =>
    scope === 'floors' ? levels?.includes(unit.level) : unitIds?.includes(unit.id)
  )
  const recipientsLabel = useRecipientsLabel(scope === 'tower' ? 'tower' : addressedUnits)
  const hasAudience = scope === 'tower' || addressedUnits.length > 0
  const create = useCreateNotice({
    onSuccess(notice) {
      setUnconfirmedInput(undefined)
      form.clearDraft()
      navigation.replace('Notice', { noticeId: notice.id })
      showSuccessToast(t('notices.form.done'))
    },
    onError(error) {
      setUnconfirmedInput(undefined)
      return form.showServerErrors(error)
    }
  })
  const showRuleErrors = (values: NoticeInput): boolean =>
    form.showFieldErrors(validateNoticeInput(normalizeNoticeInput(values), clock.now()))
  const submitForm = form.handleSubmit(
    (values) => {
      if (!showRuleErrors(values)) setUnconfirmedInput({ ...values, id })
    },
    () => showRuleErrors({ ...DEFAULT_VALUES, ...form.getValues() })
  )

  return (
    <Screen
      title={t('notices.post')}
      footer={
        <>
          <Text aria-live="polite" variant="small" color="muted" className="text-center">
            {hasAudience ? recipientsLabel : t('notices.form.noAudience')}
          </Text>
          <Button
            label={t('notices.form.submit')}
            isLoading={create.isPending}
            onPress={submitForm}
          />
        </>
      }>
      <NoticeKindPicker value={kind.value} onChange={kind.onChange} />
      {kind.value !== 'announcement' && (
        <BuildingSystemField
          label={t(`notices.form.system.${kind.value}`)}
          value={system.field.value ?? null}
          onChange={system.field.onChange}
          error={system.fieldState.error?.message}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('notices.form.title')}
        placeholder={t(`notices.form.titleExamples.${kind.value}`)}
      />
      <AudienceFields control={control} />
      <FormTextField control={control} name="body" label={t('notices.form.body')} multiline />
      {kind.value === 'works' ? (
        <ScheduleFields control={control} />
      ) : (
        <NoticeEndField control={control} name="expectedEndAt" kind={kind.value} />
      )}
      {unconfirmedInput && (
        <ConfirmSheet
          title={t('notices.form.confirmTitle')}
          body={joinDetails(unconfirmedInput.title, recipientsLabel)}
          confirmLabel={t('notices.form.confirm')}
          isDestructive={false}
          isLoading={create.isPending}
          onConfirm={() => create.mutate({ body: unconfirmedInput })}
          onClose={() => setUnconfirmedInput(undefined)}
        />
      )}
    </Screen>
  )
}
