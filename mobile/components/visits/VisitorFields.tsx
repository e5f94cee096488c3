import type { ReactNode } from 'react'
import type { Control, FieldValues, Path } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { FormTextField } from '@/components/common/FormTextField'

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  paths: Record<'name' | 'company' | 'plate', Path<Values>>
}

export function VisitorFields<Values extends FieldValues, Output>({
  control,
  paths
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation()
  // Autofill would offer the user's own details, and autocorrection changes names.
  const sharedProps = { control, autoComplete: 'off', autoCorrect: false } as const
  return (
    <>
      <FormTextField
        {...sharedProps}
        name={paths.name}
        label={t('visits.fields.name')}
        autoCapitalize="words"
      />
      <View className="flex-row gap-2.5">
        <View className="flex-[3]">
          <FormTextField
            {...sharedProps}
            name={paths.company}
            label={t('visits.fields.company')}
            placeholder={t('visits.fields.optional')}
            autoCapitalize="words"
          />
        </View>
        <View className="flex-[2]">
          <FormTextField
            {...sharedProps}
            name={paths.plate}
            label={t('visits.fields.plate')}
            placeholder={t('visits.fields.optional')}
            autoCapitalize="characters"
          />
        </View>
      </View>
    </>
  )
}
