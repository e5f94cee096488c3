import { validateSchedule } from '@oriel/contract/office/rules'
import { plannedChangeInputSchema } from '@oriel/contract/plannedChanges/schemas'
import { addMinutes } from '@oriel/contract/time'
import { type ReactNode, useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { FormDateTimeField } from '@/components/common/FormDateTimeField'
import { FormTextField } from '@/components/common/FormTextField'
import { Sheet } from '@/components/common/Sheet'
import { Text } from '@/components/common/Text'
import { useSchemaForm } from '@/hooks/forms'
import { useRecipientsLabel } from '@/hooks/office'
import { useCreatePlannedChange } from '@/hooks/plannedChanges'
import { useRuntime } from '@/hooks/runtime'
import { useFormatter } from '@/hooks/tower'
import { createId } from '@/lib/device/createId'
import { getStatusVersions, getUnitsLabel, type OverdueWork } from '@/lib/office/units'
import { joinDetails } from '@/lib/text'
import { showSuccessToast } from '@/lib/toast'

export type OverdueAction = 'end' | 'extend'

type Props = { work: OverdueWork; action: OverdueAction; onClose: () => void }

const EXTENSION_MINUTES = [60, 4 * 60, 24 * 60, 7 * 24 * 60] as const
const QUARTER_HOUR_MS = 15 * 60_000

function roundUpToQuarterHour(instant: string): string {
  return new Date(Math.ceil(Date.parse(instant) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS).toISOString()
}

export function OverdueWorkSheet({ work, action, onClose }: Props): ReactNode {
  const { t } = useTranslation()
  const { clock } = useRuntime()
  const formatter = useFormatter()
  const [id] = useState(createId)
  const [extensionStart] = useState(() => roundUpToQuarterHour(clock.now()))
  const getExtendedEnd = (minutes: number): string => addMinutes(extensionStart, minutes)
  const isExtension = action === 'extend'
  const form = useSchemaForm(plannedChangeInputSchema, {
    defaultValues: {
      id,
      unitIds: work.units.map((unit) => unit.id),
      expectedVersions: getStatusVersions(work.units),
      status: isExtension ? work.status : 'active',
      note: isExtension ? work.statusNote : '',
      expectedEndAt: isExtension ? getExtendedEnd(EXTENSION_MINUTES[0]) : null
    }
  })
  const expectedEndAt = useWatch({ control: form.control, name: 'expectedEndAt' })
  const change = useCreatePlannedChange({
    onError: form.showServerErrors,
    onSuccess() {
      onClose()
      showSuccessToast(t('office.sheet.updated'))
    }
  })
  const submitForm = form.handleSubmit((body) => {
    if (!form.showFieldErrors(validateSchedule(body, clock.now()))) change.mutate({ body })
  })

  return (
    <Sheet
      title={t(`plannedChanges.overdue.${action}.title`)}
      subtitle={joinDetails(getUnitsLabel(t, work.units), useRecipientsLabel(work.units))}
      onClose={onClose}
      footer={
        <Button
          label={t(`plannedChanges.overdue.${action}.confirm`)}
          isLoading={change.isPending}
          onPress={submitForm}
        />
      }>
      {isExtension ? (
        <>
          <ChipRow>
            {EXTENSION_MINUTES.map((minutes) => (
              <Chip
                key={minutes}
                label={`+ ${formatter.formatRoundedDuration(minutes)}`}
                isSelected={expectedEndAt === getExtendedEnd(minutes)}
                onPress={() => form.setValue('expectedEndAt', getExtendedEnd(minutes))}
              />
            ))}
          </ChipRow>
          <FormDateTimeField
            control={form.control}
            name="expectedEndAt"
            label={t('office.sheet.expectedEnd')}
            emptyLabel={t('office.sheet.noEnd')}
          />
        </>
      ) : (
        <Text color="muted">{t('plannedChanges.overdue.end.body')}</Text>
      )}
      <FormTextField
        control={form.control}
        name="note"
        label={t('plannedChanges.overdue.note')}
        placeholder={t('office.sheet.notePlaceholder')}
      />
    </Sheet>
  )
}
