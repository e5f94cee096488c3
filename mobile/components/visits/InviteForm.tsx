import type { Visit } from '@oriel/contract/visits/schemas'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Columns } from '@/components/common/Columns'
import { OfflineCallout } from '@/components/common/OfflineCallout'
import { Screen } from '@/components/common/Screen'
import { TenantPickerField } from '@/components/common/TenantPickerField'
import { useIsOffline } from '@/hooks/runtime'
import { useInviteForm } from '@/hooks/visits/inviteForm'

import { ArrivalWindowFields } from './ArrivalWindowFields'
import { GuestListFields } from './GuestListFields'

type Props = { previousVisit?: Visit }

export function InviteForm({ previousVisit }: Props): ReactNode {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  const { form, submitForm, isPending } = useInviteForm(previousVisit)
  const { control } = form
  const [visitors, hostName] = useWatch({ control, name: ['visitors', 'hostName'] })
  const host = useController({ control, name: 'hostId' })
  return (
    <Screen
      title={t('visits.invite.title')}
      width="wide"
      footer={
        <>
          {isOffline && <OfflineCallout text={t('visits.invite.offline')} />}
          <Button
            icon="qr-code-outline"
            label={t('visits.invite.submit', { count: visitors.length })}
            disabled={isOffline}
            isLoading={isPending}
            onPress={submitForm}
          />
        </>
      }>
      <Columns
        first={<GuestListFields form={form} />}
        second={
          <>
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
          </>
        }
      />
    </Screen>
  )
}
