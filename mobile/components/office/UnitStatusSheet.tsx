import { isApiError } from '@oriel/contract/errors'
import { validateExpectedEnd } from '@oriel/contract/office/rules'
import {
  officeErrors,
  type Unit,
  type UnitStatus,
  unitStatusInputSchema
} from '@oriel/contract/office/schemas'
import { type ReactNode, useState } from 'react'
import { Controller, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Callout } from '@/components/common/Callout'
import { DateTimeField } from '@/components/common/DateTimeField'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { useSchemaForm } from '@/hooks/forms'
import { useSetUnitStatus, useUnits } from '@/hooks/office'
import { useRuntime } from '@/hooks/runtime'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

import { StatusPicker } from './StatusPicker'

type Props = {
  /** The live unit, so that a colleague's change shows while the sheet is open. */
  unit: Unit
  onClose: () => void
}

export function UnitStatusSheet({ unit, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const units = useUnits()
  const [seenVersion, setSeenVersion] = useState(unit.statusVersion)
  const form = useSchemaForm(unitStatusInputSchema, {
    defaultValues: {
      status: unit.status,
      note: unit.statusNote,
      expectedEndAt: unit.statusExpectedEndAt
    }
  })
  const status = useWatch({ control: form.control, name: 'status' })
  const update = useSetUnitStatus({
    onSuccess() {
      onClose()
      showSuccessToast(t('office.sheet.updated'))
    },
    onError(error) {
      if (!isApiError(error, officeErrors.unit_status_conflict)) return form.showServerErrors(error)
      void units.refetch()
      return true
    }
  })
  const hasConflict = unit.statusVersion !== seenVersion && !update.isPending

  // The current note and end describe the current status, so they do not carry over to another.
  function changeStatus(nextStatus: UnitStatus): void {
    form.setValue('status', nextStatus)
    if (nextStatus === unit.status) return
    if (form.getValues('note') === unit.statusNote) form.setValue('note', '')
    if (form.getValues('expectedEndAt') === unit.statusExpectedEndAt)
      form.setValue('expectedEndAt', null)
  }

  const submitForm = form.handleSubmit((input) => {
    if (form.showFieldErrors(validateExpectedEnd(input.expectedEndAt, clock.now()))) return
    update.mutate({ params: { id: unit.id }, body: { ...input, expectedVersion: seenVersion } })
  })

  return (
    <Sheet
      title={t('office.unit', { number: unit.unitNumber })}
      subtitle={unit.companyName ?? t('office.vacant')}
      onClose={onClose}
      footer={
        <Button
          label={t('office.sheet.submit')}
          disabled={hasConflict}
          isLoading={update.isPending}
          onPress={submitForm}
        />
      }>
      {hasConflict && (
        <Callout
          text={t('office.sheet.conflict', {
            status: joinDetails(t(`office.status.${unit.status}`), unit.statusNote)
          })}
          action={{
            label: t('office.sheet.acknowledgeConflict'),
            onPress: () => setSeenVersion(unit.statusVersion)
          }}
        />
      )}
      <StatusPicker value={status} onChange={changeStatus} />
      <FormTextField
        control={form.control}
        name="note"
        label={t('office.sheet.note')}
        placeholder={t('office.sheet.notePlaceholder')}
      />
      <Controller
        control={form.control}
        name="expectedEndAt"
        render={({ field, fieldState }) => (
          <DateTimeField
            label={t('office.sheet.expectedEnd')}
            emptyLabel={t('office.sheet.noEnd')}
            value={field.value ?? null}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </Sheet>
  )
}
