import { walkInInputSchema } from '@oriel/contract/visits/schemas'
import { type ReactNode, useState } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { Button } from '@/components/common/Button'
import { Screen } from '@/components/common/Screen'
import { TenantPickerField } from '@/components/common/TenantPickerField'
import { VisitorFields } from '@/components/visits/VisitorFields'
import { useSchemaForm } from '@/hooks/forms'
import { useAppNavigation } from '@/hooks/navigation'
import { useVisitMutation } from '@/hooks/visits/visits'
import { createId } from '@/lib/device/createId'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

const walkInFormSchema = walkInInputSchema.extend({ hostName: z.string() })

export default function WalkInScreen(): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const [id] = useState(createId)
  const form = useSchemaForm(walkInFormSchema, {
    draftKey: 'visit-walk-in',
    defaultValues: { visitorName: '', visitorCompany: '', plate: null, hostId: '', hostName: '' }
  })
  const hostLabel = useWatch({ control: form.control, name: 'hostName' })
  const create = useVisitMutation('createWalkIn', {
    onError: form.showServerErrors,
    onSuccess({ visitorName }) {
      form.clearDraft()
      navigation.goBack()
      showSuccessToast(t('visits.checkIn.done', { name: visitorName }))
    }
  })
  const submitForm = form.handleSubmit(({ hostName, ...input }) =>
    create.mutate({ body: { ...input, id } })
  )

  return (
    <Screen
      title={t('visits.walkIn.add')}
      footer={
        <Button
          icon="log-in-outline"
          label={t('visits.checkIn.action')}
          isLoading={create.isPending}
          onPress={submitForm}
        />
      }>
      <VisitorFields
        control={form.control}
        paths={{ name: 'visitorName', company: 'visitorCompany', plate: 'plate' }}
      />
      <Controller
        control={form.control}
        name="hostId"
        render={({ field, fieldState }) => (
          <TenantPickerField
            label={t('visits.fields.host')}
            valueText={hostLabel}
            hint={t('visits.walkIn.hostHint')}
            error={fieldState.error?.message}
            onChange={(host) => {
              field.onChange(host.id)
              form.setValue('hostName', joinDetails(host.name, host.companyName))
            }}
          />
        )}
      />
    </Screen>
  )
}
