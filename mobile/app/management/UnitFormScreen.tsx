import { validateUnit } from '@oriel/contract/management/rules'
import { MIN_UNIT_LEVEL, unitFieldsSchema } from '@oriel/contract/management/schemas'
import type { Unit } from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FieldPair } from '@/components/common/FieldPair'
import { FormDecimalField } from '@/components/common/FormDecimalField'
import { FormScreen } from '@/components/common/FormScreen'
import { FormStepper } from '@/components/common/FormStepper'
import { FormTextField } from '@/components/common/FormTextField'
import { ScreenLoader } from '@/components/common/ScreenLoader'
import { ArchiveUnitButton } from '@/components/management/ArchiveUnitButton'
import { LeaseFields } from '@/components/management/LeaseFields'
import { VerandaFields } from '@/components/management/VerandaFields'
import { CODE_INPUT_PROPS } from '@/constants/management'
import { useSaveCallbacks, useSchemaForm } from '@/hooks/forms'
import { useManagementMutation } from '@/hooks/management'
import { useAppNavigation } from '@/hooks/navigation'
import { useUnits } from '@/hooks/office'
import { useTower } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { findInQuery } from '@/lib/query/findInQuery'

type PaneProps = {
  /** Shows the form as a pane. Called after saving or archiving, instead of going back. */
  onClosePane?: () => void
}
type Props = PaneProps & { unitId?: string; companyId?: string }
type FormProps = PaneProps & { unit?: Unit; companyId: string | null }

const EMPTY_UNIT = { unitNumber: '', level: 1, leaseStart: null, leaseEnd: null, verandas: [] }

function UnitForm({ unit, companyId, onClosePane }: FormProps): ReactNode {
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const closeForm = onClosePane ?? navigation.goBack
  const { floorCount } = useTower()
  const [id] = useState(() => unit?.id ?? createId())
  const form = useSchemaForm(unitFieldsSchema, {
    defaultValues: { ...(unit ?? EMPTY_UNIT), companyId },
    // With the tenant in the key, an old draft cannot bring back a previous tenant.
    draftKey: `unit:${unit?.id ?? 'new'}:${companyId ?? 'vacant'}`
  })
  const { control } = form
  const saveCallbacks = useSaveCallbacks(form, closeForm)
  const create = useManagementMutation('createUnit', saveCallbacks)
  const update = useManagementMutation('updateUnit', saveCallbacks)
  const submitForm = form.handleSubmit((fields) => {
    if (form.showFieldErrors(validateUnit(fields, floorCount))) return
    if (unit) update.mutate({ params: { id }, body: fields })
    else create.mutate({ body: { ...fields, id } })
  })
  return (
    <FormScreen
      variant={onClosePane ? 'pane' : 'bar'}
      title={unit ? t('office.unit', { number: unit.unitNumber }) : t('management.units.add')}
      isSaving={create.isPending || update.isPending}
      onSubmit={submitForm}>
      <FieldPair>
        <FormTextField
          {...CODE_INPUT_PROPS}
          control={control}
          name="unitNumber"
          label={t('management.units.number')}
        />
        <FormDecimalField control={control} name="areaM2" label={t('management.units.area')} />
      </FieldPair>
      <FormStepper
        control={control}
        name="level"
        label={t('management.units.level')}
        min={MIN_UNIT_LEVEL}
        max={floorCount}
      />
      <LeaseFields form={form} unit={unit} />
      <VerandaFields form={form} />
      {unit && !companyId && <ArchiveUnitButton unit={unit} onArchived={closeForm} />}
    </FormScreen>
  )
}

export default function UnitFormScreen({ unitId, companyId, onClosePane }: Props): ReactNode {
  const { t } = useTranslation()
  const query = findInQuery(useUnits(), ({ id }) => id === unitId)
  if (!unitId) return <UnitForm companyId={companyId ?? null} />
  return (
    <ScreenLoader
      variant={onClosePane ? 'pane' : 'bar'}
      title={t('management.units.title')}
      query={query}>
      {(unit) => {
        const tenantId = unit.companyId ?? companyId ?? null
        return (
          <UnitForm key={tenantId} unit={unit} companyId={tenantId} onClosePane={onClosePane} />
        )
      }}
    </ScreenLoader>
  )
}
