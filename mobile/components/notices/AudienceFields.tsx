import {
  NOTICE_SCOPES,
  type NoticeInput,
  type noticeInputSchema
} from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { type Control, useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { FormChips } from '@/components/common/FormChips'
import { UnitsField } from '@/components/office/UnitsField'
import { useUnits } from '@/hooks/office'
import { getLevels } from '@/lib/office/units'
import { toggleValues } from '@/lib/toggleValues'

type Props = { control: Control<z.input<typeof noticeInputSchema>, unknown, NoticeInput> }

export function AudienceFields({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const { data: units = [] } = useUnits()
  const scope = useWatch({ control, name: 'scope' })
  const levels = useController({ control, name: 'levels' })
  const unitIds = useController({ control, name: 'unitIds' })
  const selectedLevels = levels.field.value ?? []
  return (
    <>
      <FormChips
        control={control}
        name="scope"
        label={t('notices.form.scope')}
        options={NOTICE_SCOPES.map((value) => ({ value, title: t(`notices.scopes.${value}`) }))}
      />
      {scope === 'floors' && (
        <Field label={t('notices.form.levels')} error={levels.fieldState.error?.message}>
          <ChipRow wraps>
            {getLevels(units).map((level) => (
              <Chip
                key={level}
                label={String(level)}
                isSelected={selectedLevels.includes(level)}
                onPress={() => levels.field.onChange(toggleValues(selectedLevels, [level]))}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {scope === 'units' && (
        <UnitsField
          unitIds={unitIds.field.value ?? []}
          onChange={unitIds.field.onChange}
          error={unitIds.fieldState.error?.message}
        />
      )}
    </>
  )
}
