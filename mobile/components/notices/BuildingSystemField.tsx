import { BUILDING_SYSTEMS, type BuildingSystem } from '@oriel/contract/notices/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import { Field, type FieldProps } from '@/components/common/Field'
import { BUILDING_SYSTEM_ICONS } from '@/constants/notices'

type Props = FieldProps & {
  value: BuildingSystem | null
  onChange: (system: BuildingSystem | null) => void
}

export function BuildingSystemField({ value, onChange, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <Field {...fieldProps}>
      <ChipRow wraps>
        {BUILDING_SYSTEMS.map((system) => (
          <Chip
            key={system}
            label={t(`notices.systems.${system}`)}
            icon={BUILDING_SYSTEM_ICONS[system]}
            isSelected={system === value}
            onPress={() => onChange(system === value ? null : system)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
