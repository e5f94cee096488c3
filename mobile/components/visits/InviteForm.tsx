import { SubmitFooter } from '@/components/common/SubmitFooter'
import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { TenantPickerField } from '@/components/common/TenantPickerField'
import { useInviteForm } from '@/hooks/visits/inviteForm'

import { ArrivalWindowFields } from './ArrivalWindowFields'
import { GuestListFields } from './GuestListFields'

type Props = { previousVisit?: Visit }

export function InviteForm({ previousVisit }: Props): ReactNode {
  const { t } = useTranslation()
  const { form, submitForm, isPending } = useInviteForm(previousVisit)
  const { control } = form
  const [visitors, hostName] = useWatch({ control, name: ['visitors', 'hostName'] })
  const host = useController({ control, name: 'hostId' })
  return (
    <Screen
      title={t('visits.invite.title')}
      footer={
        <SubmitFooter
          control={control}
          offlineText={t('visits.invite.offline')}
          icon="qr-code-outline"
          label={t('visits.invite.submit', { count: visitors.length })}
          isLoading={isPending}
          onPress={submitForm}
        />
      }>
      <GuestListFields form={form} />
      <ArrivalWindowFields form={form} />
      <TenantPickerField
        label={t('visits.fields.host')}
        valueText={hostName}
        error={host.fieldState.error?.message}
        onChange={({ id, name }) => {
          host.field.onChange(id)
          form.setValue('hostName', name)
        }}
      />
    </Screen>
  )
}
