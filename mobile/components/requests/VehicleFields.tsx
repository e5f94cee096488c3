import { MAX_PASSENGERS, MIN_PASSENGERS } from '@oriel/contract/requests/inputs'
import type { ReactNode } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { useParking } from '@/hooks/office'
import type { RequestFormControl } from '@/hooks/requests/requestForm'

type Props = { control: RequestFormControl }

function BayField({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const { field } = useController({ control, name: 'bay' })
  const tenant = useWatch({ control, name: 'tenant' })
  const companyBays = (useParking().data ?? [])
    .filter(({ companyId }) => companyId === tenant?.companyId)
    .flatMap(({ bayNumber }) => bayNumber ?? [])
  return (
    <View className="gap-1">
      <FormTextField
        control={control}
        name="bay"
        label={t('requests.form.bay')}
        placeholder={t('requests.form.bayPlaceholder')}
      />
      <ChipRow>
        {[...companyBays, t('requests.form.guestBay')].map((bay) => (
          <Chip
            key={bay}
            label={bay}
            isSelected={bay === field.value}
            onPress={() => field.onChange(bay)}
          />
        ))}
      </ChipRow>
    </View>
  )
}

export function VehicleFields({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const type = useWatch({ control, name: 'type' })
  return (
    <>
      <FormStepper
        control={control}
        name="passengers"
        label={t('requests.form.passengers')}
        min={MIN_PASSENGERS}
        max={MAX_PASSENGERS}
      />
      {type === 'parking' ? (
        <BayField control={control} />
      ) : (
        <FormTextField
          control={control}
          name="destination"
          icon="location-outline"
          label={t('requests.form.destination')}
          placeholder={t('requests.form.destinationPlaceholder')}
        />
      )}
    </>
  )
}
