import {
  NOTICE_SCOPES,
  type NoticeInput,
  type noticeInputSchema
} from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { type Control, useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field } from '@/components/common/Field'
import { UnitsField } from '@/components/office/UnitsField'
import { useUnits } from '@/hooks/office'
import { getLevels, toggleValues } from '@/lib/office/units'

type Props = { control: Control<z.input<typeof noticeInputSchema>, unknown, NoticeInput> }

export function AudienceFields({ control }: Props): ReactNode {
  const { t } = useTranslation()
  const { data: units = [] } = useUnits()
  const { field: scope } = useController({ control, name: 'scope' })
  const levels = useController({ control, name: 'levels' })
  const unitIds = useController({ control, name: 'unitIds' })
  const selectedLevels = levels.field.value ?? []
  return (
    <>
      <Field label={t('notices.form.scope')}>
        <ChipRow wraps>
          {NOTICE_SCOPES.map((option) => (
            <Chip
              key={option}
              label={t(`notices.scopes.${option}`)}
              isSelected={option === scope.value}
              onPress={() => scope.onChange(option)}
            />
          ))}
        </ChipRow>
      </Field>
      {scope.value === 'floors' && (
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
      {scope.value === 'units' && (
        <UnitsField
          unitIds={unitIds.field.value ?? []}
          onChange={unitIds.field.onChange}
          error={unitIds.fieldState.error?.message}
        />
      )}
    </>
  )
}
