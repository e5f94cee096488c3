import {
  FLOOR_COUNT_RANGE,
  towerDetailsSchema,
  type TowerSettings,
  VISITOR_RETENTION_DAYS_RANGE
} from '@oriel/contract/management/towerSettings'
import type { ReactNode } from 'react'
import { Controller } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { FormScreen } from '@/components/common/FormScreen'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { TimeZoneField } from '@/components/management/TimeZoneField'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useManagementMutation, useTowerSettings } from '@/hooks/management'

function TowerDetailsForm({ tower }: { tower: TowerSettings }): ReactNode {
  const { t } = useTranslation()
  const isNewTower = tower.name === ''
  const timeZone = isNewTower ? Intl.DateTimeFormat().resolvedOptions().timeZone : tower.timeZone
  const form = useSchemaForm(towerDetailsSchema, {
    defaultValues: { ...tower, timeZone },
    draftKey: 'tower-details'
  })
  const { control } = form
  const update = useManagementMutation('updateTowerSettings', useSaveCallbacks(form))
  return (
    <FormScreen
      title={t('management.tower.building')}
      isSaving={update.isPending}
      onSubmit={form.handleSubmit((body) => update.mutate({ body }))}>
      <FormTextField
        control={control}
        name="name"
        label={t('management.tower.name')}
        autoCapitalize="words"
      />
      <FormTextField control={control} name="address" label={t('management.tower.address')} />
      <Controller
        control={control}
        name="timeZone"
        render={({ field, fieldState }) => (
          <TimeZoneField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <FormStepper
        {...FLOOR_COUNT_RANGE}
        control={control}
        name="floorCount"
        label={t('management.tower.floorCount')}
      />
      <FormTextField
        control={control}
        name="emergencyPhone"
        label={t('management.tower.emergencyPhone')}
        hint={t('management.tower.emergencyPhoneHint')}
        icon="call-outline"
        inputMode="tel"
      />
      <FormStepper
        {...VISITOR_RETENTION_DAYS_RANGE}
        control={control}
        name="visitorRetentionDays"
        label={t('management.tower.visitorRetentionDays')}
        hint={t('management.tower.visitorRetentionHint')}
      />
    </FormScreen>
  )
}

export default function TowerDetailsScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <ScreenLoader title={t('management.tower.building')} query={useTowerSettings()}>
      {(tower) => <TowerDetailsForm tower={tower} />}
    </ScreenLoader>
  )
}
