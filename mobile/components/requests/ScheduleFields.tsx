import { canBeUrgent, isVehicleType } from '@oriel/contract/requests/rules'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmergencyCallout } from '@/components/common/EmergencyCallout'
import { FormDateTimeField } from '@/components/common/FormDateTimeField'
import { SwitchRow } from '@/components/common/SwitchRow'
import type { RequestFormControl } from '@/hooks/requests/requestForm'

type Props = { control: RequestFormControl }

export function ScheduleFields({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const type = useWatch({ control, name: 'type' })
  const urgency = useController({ control, name: 'isUrgent' }).field
  const isTimeRequired = isVehicleType(type)
  return (
    <>
      <FormDateTimeField
        control={control}
        name="preferredAt"
        label={t(isTimeRequired ? 'requests.form.requiredTime' : 'requests.form.preferredTime')}
        emptyLabel={isTimeRequired ? undefined : t('requests.asSoonAsPossible')}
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
