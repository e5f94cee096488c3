import {
  type Amenity,
  AMENITY_LEVEL_RANGE,
  amenityInputSchema
} from '@oriel/contract/amenities/schemas'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/common/Card'
import { FormScreen } from '@/components/common/FormScreen'
import { FormSwitchRow } from '@/components/common/FormSwitchRow'
import { FormTextField } from '@/components/common/FormTextField'
import { SelectField } from '@/components/common/SelectField'
import { WeeklyHoursField } from '@/components/common/WeeklyHoursField'
import { useAmenityFormatter, useUpdateAmenity } from '@/hooks/amenities'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useTower } from '@/hooks/tower'

type Props = { amenity: Amenity }

export function AmenityForm({ amenity }: Props): ReactNode {
  const { t } = useTranslation()
  const { formatLevel } = useAmenityFormatter()
  const { kind, level, description, hours, isOffered } = amenity
  const form = useSchemaForm(amenityInputSchema, {
    defaultValues: { level, description, hours, isOffered },
    draftKey: `amenity.${kind}`
  })
  const update = useUpdateAmenity(useSaveCallbacks(form))
  const submitForm = form.handleSubmit((body) => update.mutate({ params: { kind }, body }))

  const roofLevel = useTower().floorCount + 1
  const levelOptions = Array.from(
    { length: roofLevel - AMENITY_LEVEL_RANGE.min + 1 },
    (_, index) => ({ value: roofLevel - index, title: formatLevel(roofLevel - index) })
  )

  return (
    <FormScreen
      title={t(`amenities.names.${kind}`)}
      isSaving={update.isPending}
      onSubmit={submitForm}>
      <Card className="!py-1.5">
        <FormSwitchRow
          control={form.control}
          name="isOffered"
          title={t('amenities.form.isOffered')}
          subtitle={t('amenities.form.isOfferedHint')}
        />
      </Card>
      <Controller
        control={form.control}
        name="level"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('amenities.form.level')}
            options={levelOptions}
            value={Math.min(field.value, roofLevel)}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={form.control}
        name="hours"
        render={({ field }) => <WeeklyHoursField value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={form.control}
        name="description"
        multiline
        label={t('amenities.form.description')}
        placeholder={t(`amenities.descriptions.${kind}`)}
        hint={t('amenities.form.descriptionHint')}
      />
    </FormScreen>
  )
}
