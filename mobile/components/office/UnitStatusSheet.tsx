import { isApiError } from '@oriel/contract/errors'
import { validateSchedule } from '@oriel/contract/office/rules'
import { officeErrors, type Unit, type UnitStatus } from '@oriel/contract/office/schemas'
import { plannedChangeInputSchema } from '@oriel/contract/plannedChanges/schemas'
import { addDays, toInstant } from '@oriel/contract/time'
import { type ReactNode, useState } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { ExistingPlansCallout } from '@/components/plannedChanges/ExistingPlansCallout'
import { useSchemaForm } from '@/hooks/forms'
import { useRecipientsLabel, useSelectedUnits, useUnits } from '@/hooks/office'
import { useCreatePlannedChange } from '@/hooks/plannedChanges'
import { useRuntime } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { getStatusVersions, getUnitsLabel } from '@/lib/office/units'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

import { ScheduleFields } from './ScheduleFields'
import { StatusConflictCallout } from './StatusConflictCallout'
import { StatusHistoryLink } from './StatusHistoryLink'
import { StatusPicker } from './StatusPicker'
import { UnitsField } from './UnitsField'

type Props = {
  /** The initially selected unit, whose status fills the form. */
  unit?: Unit
  /** Suggests a start tomorrow morning instead of now. */
  startsLater?: boolean
  onClose: () => void
}

const SUGGESTED_START_TIME = '08:00'

/** Changes the status of one or more units, at once or at a later time. */
export function UnitStatusSheet({ unit, startsLater, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const { today, timeZone } = useFormatter()
  const { data: allUnits = [], refetch: refetchUnits } = useUnits()
  const createAttempt = (): { id: string; expectedVersions: Record<string, number> } => ({
    id: createId(),
    expectedVersions: getStatusVersions(allUnits)
  })
  const [attempt, setAttempt] = useState(createAttempt)
  const form = useSchemaForm(plannedChangeInputSchema, {
    defaultValues: {
      unitIds: unit ? [unit.id] : [],
      status: unit?.status ?? 'maintenance',
      note: unit?.statusNote ?? '',
      startsAt: startsLater ? toInstant(addDays(today, 1), SUGGESTED_START_TIME, timeZone) : null,
      expectedEndAt: unit?.statusExpectedEndAt ?? null
    }
  })
  const { control } = form
  const [status, startsAt] = useWatch({ control, name: ['status', 'startsAt'] })
  const unitIds = useController({ control, name: 'unitIds' })
  const selectedUnits = useSelectedUnits(unitIds.field.value)
  const recipientsLabel = useRecipientsLabel(selectedUnits)
  const create = useCreatePlannedChange({
    onSuccess({ state }) {
      onClose()
      showSuccessToast(t(state === 'started' ? 'office.sheet.updated' : 'office.sheet.planned'))
    },
    onError(error) {
      if (!isApiError(error, officeErrors.unit_status_conflict)) return form.showServerErrors(error)
      void refetchUnits()
      return true
    }
  })

  const singleUnit = selectedUnits.length === 1 ? selectedUnits[0] : undefined
  const occupant = singleUnit && (singleUnit.companyName ?? t('office.vacant'))
  const changedUnits = selectedUnits.filter(
    ({ id, statusVersion }) => statusVersion !== (attempt.expectedVersions[id] ?? statusVersion)
  )
  const hasConflict = changedUnits.length > 0 && !create.isPending

  // The current note and end describe the current status, so they do not carry over to another.
  function changeStatus(nextStatus: UnitStatus): void {
    form.setValue('status', nextStatus)
    if (!unit || nextStatus === unit.status) return
    if (form.getValues('note') === unit.statusNote) form.setValue('note', '')
    if (form.getValues('expectedEndAt') === unit.statusExpectedEndAt)
      form.setValue('expectedEndAt', null)
  }

  const submitForm = form.handleSubmit((input) => {
    if (form.showFieldErrors(validateSchedule(input, clock.now()))) return
    create.mutate({ body: { ...input, ...attempt } })
  })

  return (
    <Sheet
      title={selectedUnits.length > 0 ? getUnitsLabel(t, selectedUnits) : t('office.sheet.title')}
      subtitle={selectedUnits.length > 0 ? joinDetails(occupant, recipientsLabel) : undefined}
      onClose={onClose}
      footer={
        <Button
          label={t(startsAt ? 'office.sheet.plan' : 'office.sheet.submit')}
          disabled={hasConflict}
          isLoading={create.isPending}
          onPress={submitForm}
        />
      }>
      {hasConflict && (
        <StatusConflictCallout
          changedUnits={changedUnits}
          namesUnits={!singleUnit}
          onAcknowledge={() => setAttempt(createAttempt())}
        />
      )}
      <UnitsField
        unitIds={unitIds.field.value}
        onChange={unitIds.field.onChange}
        error={unitIds.fieldState.error?.message}
        isCollapsed={unit !== undefined && singleUnit !== undefined}
        trailing={singleUnit && <StatusHistoryLink unitId={singleUnit.id} />}
      />
      <StatusPicker value={status} onChange={changeStatus} />
      <FormTextField
        control={control}
        name="note"
        label={t('office.sheet.note')}
        placeholder={t('office.sheet.notePlaceholder')}
      />
      <ScheduleFields control={control} />
      <ExistingPlansCallout unitIds={unitIds.field.value} />
    </Sheet>
  )
}
