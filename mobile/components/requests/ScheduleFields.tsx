import { canBeUrgent, isVehicleType } from '@oriel/contract/requests/rules'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { DateTimeField } from '@/components/common/DateTimeField'
import { EmergencyCallout } from '@/components/common/EmergencyCallout'
import { SwitchRow } from '@/components/common/SwitchRow'
import type { RequestFormControl } from '@/hooks/requestForm'

type Props = { control: RequestFormControl }

export function ScheduleFields({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const type = useWatch({ control, name: 'type' })
  const preferredAt = useController({ control, name: 'preferredAt' })
  const urgency = useController({ control, name: 'isUrgent' }).field
  const isTimeRequired = isVehicleType(type)
  return (
    <>
      <DateTimeField
        label={t(isTimeRequired ? 'requests.form.requiredTime' : 'requests.form.preferredTime')}
        emptyLabel={isTimeRequired ? undefined : t('requests.asSoonAsPossible')}
        value={preferredAt.field.value ?? null}
        onChange={preferredAt.field.onChange}
        error={preferredAt.fieldState.error?.message}
      />
      {canBeUrgent(type) && (
        <View className="-my-1">
          <SwitchRow
            icon="flash-outline"
            title={t('requests.urgent')}
            subtitle={t('requests.form.urgentHint')}
            value={urgency.value ?? false}
            onChange={urgency.onChange}
          />
          {urgency.value && (
            <EmergencyCallout tone="bad" icon="call-outline" text={t('requests.form.emergency')} />
          )}
        </View>
      )}
    </>
  )
}
