import { SubmitFooter } from '@/components/common/SubmitFooter'
import { Field } from '@/components/common/Field'
import { chatRoutes } from '@oriel/contract/chat/routes'
import { isVehicleType } from '@oriel/contract/requests/rules'
import type { RequestType } from '@oriel/contract/requests/schemas'
import { buildRoutePath } from '@oriel/contract/route'
import { type ReactNode, useEffect, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Callout } from '@/components/common/Callout'
import { FormTextField } from '@/components/common/FormTextField'
import { Screen } from '@/components/common/Screen'
import { DisruptionCallout } from '@/components/notices/DisruptionCallout'
import { UnitSwitcher } from '@/components/office/UnitSwitcher'
import { useUnits } from '@/hooks/office'
import { useRequestForm } from '@/hooks/requests/requestForm'
import { useCurrentUser } from '@/hooks/session'

import { PhotoField } from './PhotoField'
import { RequestTypeField } from './RequestTypeField'
import { ScheduleFields } from './ScheduleFields'
import { TenantField } from './TenantField'
import { VehicleFields } from './VehicleFields'

type Props = { initialType: RequestType; prefilledDraftId?: string }

export function RequestForm({ initialType, prefilledDraftId }: Props): ReactNode {
  const { t } = useTranslation()
  const isStaff = useCurrentUser().role === 'staff'
  const { form, isSubmitting, changeType, resetForm, submitForm } = useRequestForm(
    prefilledDraftId ?? initialType,
    initialType
  )
  const { control, trigger } = form
  const [type, tenant, unitId, passengers, photoId, sourceMessage] = useWatch({
    control,
    name: ['type', 'tenant', 'unitId', 'passengers', 'photoId', 'sourceMessage']
  })
  const [isRestored, setIsRestored] = useState(
    () => !prefilledDraftId && form.getValues(['title', 'details', 'photoId']).some(Boolean)
  )
  const units = useUnits().data?.filter(({ companyId }) => companyId === tenant?.companyId) ?? []
  const unit = units.find(({ id }) => id === unitId) ?? units[0]
  const messagePhoto = sourceMessage && {
    path: buildRoutePath(chatRoutes.getMessagePhoto, {
      params: { id: sourceMessage.conversationId, seq: sourceMessage.seq }
    })
  }

  // A typed number can leave the stepper's range, so it is validated without waiting for a submit.
  useEffect(() => void trigger('passengers'), [trigger, passengers])

  function discardDraft(): void {
    resetForm()
    setIsRestored(false)
  }

  function removeMessagePhoto(): void {
    form.setValue('sourceMessage', null)
  }

  function changePhoto(nextPhotoId: string | null): void {
    form.setValue('photoId', nextPhotoId)
    removeMessagePhoto()
  }

  return (
    <Screen
      title={t('requests.form.title')}
      footer={
        <SubmitFooter
          control={control}
          offlineText={t('requests.form.offline')}
          label={t('requests.form.submit')}
          isLoading={isSubmitting}
          onPress={() => submitForm(unit?.id)}
        />
      }>
      {unit && !isStaff && !isVehicleType(type) && <DisruptionCallout unitId={unit.id} />}
      {form.getValues('followUpOfId') && (
        <Callout tone="info" icon="link-outline" text={t('requests.feedback.followUpHint')} />
      )}
      {isRestored && (
        <Callout
          tone="neutral"
          icon="create-outline"
          text={t('requests.form.draftRestored')}
          action={{ label: t('requests.form.discardDraft'), onPress: discardDraft }}
        />
      )}
      <RequestTypeField value={type} onChange={changeType} />
      {isStaff && <TenantField control={control} onChange={removeMessagePhoto} />}
      {unit && units.length > 1 && (
        <Field label={t('requests.form.unit')}>
          <UnitSwitcher
            units={units}
            selectedId={unit.id}
            onSelect={(id) => form.setValue('unitId', id)}
          />
        </Field>
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('requests.form.requestTitle')}
        placeholder={t(`requests.types.${type}.placeholder`)}
      />
      <ScheduleFields control={control} />
      {isVehicleType(type) && <VehicleFields control={control} />}
      <FormTextField
        control={control}
        name="details"
        multiline
        label={t('requests.form.details')}
        placeholder={t('requests.form.detailsPlaceholder')}
      />
      <PhotoField value={photoId} fallback={messagePhoto} onChange={changePhoto} />
    </Screen>
  )
}
